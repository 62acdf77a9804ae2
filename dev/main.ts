// `npm run dev`: the API, the console and the phone preview, on five ports from PORT.
import { execa, type Options } from 'execa';
import { runEntryPoint } from './common/entry-point';
import { CONSOLE_PROJECT_DIRECTORY, PREVIEW_PROJECT_DIRECTORY } from './common/paths';
import { SetupError } from './common/setup-error';
import { TOOL_ENVIRONMENT } from './common/tool-environment';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database/database-admin';
import {
  assertPortIsFree,
  getBasePort,
  getBrowserOrigin,
  getListenHost,
  getPublicOrigin,
  LOOPBACK_HOST,
} from './servers/addresses';
import { createOriginServer, createPreviewServer, createProxy } from './servers/origin-server';
import { waitForUrl } from './servers/wait-for-url';

/** Runs a server until this process exits. Rejects if the server exits first. */
async function runServer(command: string, args: unknown[], options: Options): Promise<never> {
  const { exitCode, signal } = await execa(command, args.map(String), {
    // The bundlers print their own addresses, which have no API behind them.
    stdout: process.env.VERBOSE ? 'inherit' : 'ignore',
    stderr: 'inherit',
    preferLocal: true,
    reject: false,
    ...options,
    env: { ...TOOL_ENVIRONMENT, ...options.env },
  });
  throw new SetupError(
    `${command} exited (${signal ?? exitCode}): set VERBOSE=1 to see its output.`,
  );
}

await runEntryPoint(async () => {
  const host = getListenHost();
  const base = getBasePort();
  const ports = {
    console: base,
    preview: base + 1,
    metro: base + 2,
    api: base + 3,
    next: base + 4,
  };
  for (const port of Object.values(ports)) await assertPortIsFree(port, host);
  await createDatabaseIfMissing(getDevDatabaseUrl());
  console.log('Starting Serambi…');

  const publicUrl = getPublicOrigin(ports.console);
  const previewUrl = getBrowserOrigin(ports.preview);
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const nextUrl = `http://${LOOPBACK_HOST}:${ports.next}`;
  const metroUrl = `http://localhost:${ports.metro}`;

  const servers = [
    runServer('nodemon', ['dev/api/main.ts'], {
      stdout: 'inherit',
      env: {
        HOST: LOOPBACK_HOST,
        PORT: String(ports.api),
        PUBLIC_URL: publicUrl,
        PREVIEW_URL: previewUrl,
      },
    }),
    runServer('next', ['dev', '--hostname', LOOPBACK_HOST, '--port', ports.next], {
      cwd: CONSOLE_PROJECT_DIRECTORY,
    }),
    runServer(
      'expo',
      [
        'start',
        '--dev-client',
        '--port',
        ports.metro,
        host === LOOPBACK_HOST ? '--localhost' : '--lan',
      ],
      { cwd: PREVIEW_PROJECT_DIRECTORY, env: { EXPO_PUBLIC_API_URL: publicUrl } },
    ),
  ];
  const readyUrls = [`${apiUrl}/api/v1/health`, `${nextUrl}/_next/static/`, `${metroUrl}/status`];
  await Promise.race([...servers, Promise.all(readyUrls.map((url) => waitForUrl(url)))]);

  createOriginServer(apiUrl, createProxy(nextUrl)).listen(ports.console, host);
  createPreviewServer(apiUrl, createProxy(metroUrl)).listen(ports.preview, host);
  console.log(`\nSerambi is ready: ${getBrowserOrigin(ports.console)}/dev\n`);
  await Promise.race(servers);
});
