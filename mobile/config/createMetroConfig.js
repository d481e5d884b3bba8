const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated on first use, so a launch or a background task skips those it does not need.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Hermes reads UTF-8, in which non-Latin text is half as long as its \u escapes.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
}

module.exports = { createMetroConfig };
