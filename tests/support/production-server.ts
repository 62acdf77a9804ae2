import { mkdir } from 'node:fs/promises';
import { CONSOLE_DIRECTORY } from '@serambi/api/paths';
import { execa, execaNode } from 'execa';
import { ROOT_DIRECTORY } from '../../dev/common/paths';
import { waitForUrl } from '../../dev/servers/wait-for-url';
import { findFreePort } from './free-port';

/**
 * Runs a script as a server on the loopback port in PORT, and resolves when `readyPath` answers.
 * `output` is execa's option for stdout and stderr.
 */
export async function startServerProcess(scriptPath, variables, readyPath, output = 'inherit') {
  const port = variables.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execaNode(scriptPath, {
    cwd: ROOT_DIRECTORY,
    nodeOptions: ['--enable-source-maps', '--max-semi-space-size=32'],
    env: { HOST: '127.0.0.1', PUBLIC_URL: url, ...variables, PORT: String(port) },
    stdout: output,
    stderr: output,
    reject: false,
    // The server has its own shutdown timeout.
    forceKillAfterDelay: false,
  });
  const exit = new AbortController();
  subprocess.then(({ exitCode }) =>
    exit.abort(new Error(`${scriptPath} exited with code ${exitCode}`)),
  );
  await waitForUrl(url + readyPath, exit.signal);

  return {
    url,
    port,
    pid: subprocess.pid,
    getResidentMemoryMb: async () =>
      Number((await execa`ps -o rss= -p ${subprocess.pid}`).stdout) / 1024,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };
}

/** Runs the output of `npm run build:server`. `variables` holds the rest of its environment. */
export async function startProductionServer(variables, output?) {
  // The server needs the console's directory, which may be empty when only the API is used.
  await mkdir(CONSOLE_DIRECTORY, { recursive: true });
  const defaults = {
    NODE_ENV: 'production',
    LOG_LEVEL: 'warn',
    SUPPORT_EMAIL: 'support@serambi.example',
    MAIL_FROM: 'Serambi <no-reply@serambi.example>',
  };
  return startServerProcess(
    'apps/api/dist/main.js',
    { ...defaults, ...variables },
    '/api/v1/health',
    output,
  );
}
