const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Hermes reads UTF-8, in which non-Latin text is half as long as its \u escapes.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
