import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { ROOT_DIRECTORY } from '../../dev/common/paths';

const BUNDLE_NAME = 'door-agent.mjs';

/** Runs the built agent in a directory that holds only the bundle and `configJson`. */
export async function startAgentBundle(configJson, defer, execaOptions = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'serambi-agent-'));
  defer(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'door-agent.json'), configJson);
  await copyFile(
    join(ROOT_DIRECTORY, 'apps/door-agent/dist', BUNDLE_NAME),
    join(directory, BUNDLE_NAME),
  );
  const subprocess = execaNode(BUNDLE_NAME, {
    cwd: directory,
    nodeOptions: [],
    stderr: 'inherit',
    reject: false,
    ...execaOptions,
  });
  defer(async () => {
    subprocess.kill();
    await subprocess;
  });
}
