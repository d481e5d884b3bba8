const { createMetroConfig } = require('@farhop/mobile/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
