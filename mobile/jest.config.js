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

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformerName, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Jest runs CommonJS, where `import()` has to become `require`.
  const transformer = [transformerName, { ...babelOptions, plugins: ['dynamic-import-node'] }];
  return {
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30_000 };
