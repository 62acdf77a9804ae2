import { defineConfig } from 'rolldown';

/** A package name, other than the workspaces, which are TypeScript source. */
const THIRD_PARTY_IMPORT_PATTERN = /^(?!@serambi\/|@oxc-project\/)[@\w][^:]/;

export default defineConfig([
  {
    input: ['apps/api/src/main.ts', 'apps/api/src/create-estate.ts'],
    platform: 'node',
    external: THIRD_PARTY_IMPORT_PATTERN,
    output: { dir: 'apps/api/dist', cleanDir: true, sourcemap: true, keepNames: true },
  },
  {
    // One file with its dependencies, so that the estate's computer needs only Node.js.
    input: 'apps/door-agent/src/main.ts',
    platform: 'node',
    checks: { eval: false },
    output: {
      file: 'apps/door-agent/dist/door-agent.mjs',
      // js-sha256, used for digest authentication, calls `require` through `eval`.
      intro: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      codeSplitting: false,
      sourcemap: true,
    },
  },
]);
