const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  'standard-navigation',
];

/** Large libraries without Flow types, which SWC transforms many times faster than Babel. */
const SWC_PACKAGES = [
  'expo-router(?!.*testing-library)',
  'react-native-gesture-handler/(src|lib)',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/mobile'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.*\\.[jt]sx?$`]: [
        '<rootDir>/tests/mobile/support/swc-transformer.js',
        { platform },
      ],
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
          babelrc: false,
          configFile: false,
          browserslistConfigFile: false,
          inputSourceMap: false,
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/tests/mobile/support/setup.ts'],
    clearMocks: true,
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
