// Checks the output of `npm run build` and `npm run build:mobile`.
import { readFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { describe, expect, test } from 'vitest';

const DEV_TEXTS = [
  '/dev/messages',
  '/dev/logins',
  'development-only',
  'hardware_sample',
  'tembusugrove.example',
];
const DEV_SOURCE_PATHS = await glob('{dev,tests}/**/*.{js,ts,tsx}', {
  ignore: '**/{dist,node_modules}/**',
});

function listSources({ sources = [], sections = [] }) {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

async function readFiles(pattern) {
  return Promise.all((await glob(pattern)).map((path) => readFile(path, 'utf8')));
}

describe.each([
  ['API', 'apps/api/dist/*.js', 'src/main.ts'],
  ['door agent', 'apps/door-agent/dist/*.mjs', 'src/main.ts'],
  ['iOS', 'apps/mobile/dist/_expo/static/js/ios/*.{hbc,js}', 'mobile/index.ts'],
  ['Android', 'apps/mobile/dist/_expo/static/js/android/*.{hbc,js}', 'mobile/index.ts'],
  // The export has no source maps. Those of its prerendering list the same modules.
  [
    'console',
    'apps/web/out/**/*.{html,js}',
    'src/app/layout.tsx',
    'apps/web/.next/server/**/*.map',
  ],
])('the %s bundle', (_name, codePattern, entryPath, mapPattern = `${codePattern}.map`) => {
  test('has no module from dev/ or tests/', async () => {
    const sources = (await readFiles(mapPattern)).flatMap((text) => listSources(JSON.parse(text)));
    const isBundled = (path) => sources.some((source) => `/${source}`.endsWith(`/${path}`));

    expect(isBundled(entryPath)).toBe(true);
    expect(DEV_SOURCE_PATHS.filter(isBundled)).toEqual([]);
  });

  test('has no dev route, secret or sample data', async () => {
    const files = await readFiles(codePattern);

    expect(files).not.toHaveLength(0);
    expect(DEV_TEXTS.filter((text) => files.some((code) => code.includes(text)))).toEqual([]);
  });
});
