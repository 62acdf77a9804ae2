import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { minify } from 'rolldown/utils';
import { glob } from 'tinyglobby';
import {
  CONSOLE_PROJECT_DIRECTORY,
  PREVIEW_PROJECT_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../../dev/common/paths';
import { TOOL_ENVIRONMENT } from '../../../dev/common/tool-environment';

const SHARED_INPUTS = ['package-lock.json', 'packages/{api-client,contracts,design-tokens}/**'];
const IGNORED_INPUTS = [
  '**/{node_modules,dist,out}/**',
  '*/mobile/{android,ios}/**',
  '**/*.{d.ts,test.ts,tsbuildinfo}',
];

/**
 * Every browser context parses the bundle again, which is faster without whitespace, comments and
 * two-byte characters. Metro's minifier would take longer than it saves, and rename functions.
 */
async function compactScripts(outputDirectory) {
  const options = { compress: false, mangle: false, codegen: { asciiOnly: true } };
  for (const path of await glob('**/*.js', { cwd: outputDirectory, absolute: true })) {
    const { code, errors } = await minify(path, await readFile(path, 'utf8'), options);
    if (errors.length > 0) throw new AggregateError(errors, `Cannot minify ${path}`);
    await writeFile(path, code);
  }
}

export const CLIENT_BUILDS = {
  app: {
    command: ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
    projectDirectory: PREVIEW_PROJECT_DIRECTORY,
    outputDirectory: join(PREVIEW_PROJECT_DIRECTORY, 'dist'),
    inputs: ['{apps,dev}/mobile/**', 'packages/ui-mobile/**'],
    transformOutput: compactScripts,
  },
  console: {
    command: ['next', 'build'],
    projectDirectory: CONSOLE_PROJECT_DIRECTORY,
    outputDirectory: join(CONSOLE_PROJECT_DIRECTORY, 'out'),
    inputs: ['apps/web/**', 'packages/ui-web/**'],
  },
};

/** E2E_CLIENTS limits a run to `app` or `console`, so that the other is not built. */
export function isClientSelected(name) {
  return process.env.E2E_CLIENTS?.split(',').includes(name) ?? true;
}

async function hashInputs(patterns) {
  const paths = await glob(patterns, { cwd: ROOT_DIRECTORY, ignore: IGNORED_INPUTS });
  const hash = createHash('sha256');
  for (const path of paths.sort())
    hash.update(path).update(await readFile(join(ROOT_DIRECTORY, path)));
  return hash.digest('hex');
}

export async function buildIfChanged(name) {
  const { command, projectDirectory, outputDirectory, inputs, transformOutput } =
    CLIENT_BUILDS[name];
  const hashPath = join(outputDirectory, '.input-hash');
  const inputHash = await hashInputs([...SHARED_INPUTS, ...inputs]);
  if (inputHash === (await readFile(hashPath, 'utf8').catch(() => null))) return;

  const options = { cwd: projectDirectory, env: TOOL_ENVIRONMENT, preferLocal: true };
  const { durationMs } = await execa(options)`${command}`;
  await transformOutput?.(outputDirectory);
  await writeFile(hashPath, inputHash);
  console.log(`Built the ${name} in ${Math.round(durationMs / 1000)} s`);
}

export async function buildClients() {
  await Promise.all(Object.keys(CLIENT_BUILDS).filter(isClientSelected).map(buildIfChanged));
}
