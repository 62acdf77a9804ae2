import { transformSync } from '@swc/core';

/** A Jest transformer for libraries that need no Babel plugin. Jest derives the cache key. */
export default {
  process(source, filename, { transformerConfig: { platform } }) {
    return transformSync(source, {
      filename,
      swcrc: false,
      inputSourceMap: false,
      sourceMaps: true,
      module: { type: 'commonjs' },
      jsc: {
        target: 'es2022',
        parser: /\.tsx?$/.test(filename)
          ? { syntax: 'typescript', tsx: filename.endsWith('x') }
          : { syntax: 'ecmascript', jsx: true },
        transform: {
          useDefineForClassFields: false,
          react: { runtime: 'automatic' },
          optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
        },
      },
    });
  },
};
