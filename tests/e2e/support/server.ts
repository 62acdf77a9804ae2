import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { ROOT_DIRECTORY } from '../../../dev/common/paths';
import { TYPESCRIPT_NODE_OPTIONS } from '../../../dev/common/tool-environment';
import { createDatabase, dropDatabase } from '../../../dev/database/database-admin';
import { generateTestDatabaseUrl } from '../../support/test-database';
import { CLIENT_BUILDS, isClientSelected } from './client-builds';

function getOutputDirectory(clientName) {
  return isClientSelected(clientName) ? CLIENT_BUILDS[clientName].outputDirectory : null;
}

/**
 * Starts an API process with its own database and clock. `url` serves the API and the console,
 * `appUrl` the phone preview. With E2E_DEV_PORT, uses the `npm run dev` on that port instead.
 */
export async function startServer(config = {}) {
  const devPort = Number(process.env.E2E_DEV_PORT);
  if (devPort) {
    const [url, appUrl] = [devPort, devPort + 1].map((port) => `http://localhost:${port}`);
    return { url, appUrl, hasSample: true, stopServer: async () => {} };
  }

  const databaseUrl = generateTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const fileDirectory = await mkdtemp(join(tmpdir(), 'serambi-e2e-'));
  const subprocess = execaNode(join(import.meta.dirname, 'server-process.ts'), {
    cwd: ROOT_DIRECTORY,
    nodeOptions: TYPESCRIPT_NODE_OPTIONS,
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
    ipcInput: {
      config,
      databaseUrl,
      fileDirectory,
      consoleDirectory: getOutputDirectory('console'),
      previewDirectory: getOutputDirectory('app'),
    },
  });
  async function stopServer() {
    subprocess.kill('SIGKILL');
    await subprocess;
    await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
  }

  try {
    return { ...(await subprocess.getOneMessage()), hasSample: false, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
