const SCRIPT_PATTERN = '\\.[jt]sx?$';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
];

/** Large libraries that need none of Babel's plugins. With Babel they double the time of a cold run. */
const ESBUILD_PATHS = [
  '@react-navigation/',
  'expo/virtual/',
  'react-native/Libraries/Renderer/implementations/',
  'react-native-(reanimated|worklets|svg|screens|safe-area-context)/',
  // The swipeable has worklets.
  'react-native-gesture-handler/(?!.*Swipeable)',
];
const ESBUILD_PATTERN = `/node_modules/(${ESBUILD_PATHS.join('|')}).*${SCRIPT_PATTERN}`;

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformerName, { caller }] = preset.transform[SCRIPT_PATTERN];
  const babelOptions = {
    // The engine of the phone bundles, for which Babel has less syntax to rewrite.
    caller: { ...caller, engine: 'hermes' },
    // Jest runs CommonJS, where `import()` has to become `require`.
    plugins: ['dynamic-import-node'],
  };
  return {
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [ESBUILD_PATTERN]: '<rootDir>/test/esbuildTransformer.js',
      [SCRIPT_PATTERN]: [transformerName, babelOptions],
      '\\.mjs$': [transformerName, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // One for each platform. Jest's default is a single worker on two cores.
  maxWorkers: 2,
  testTimeout: 30_000,
};
