const { createMetroConfig } = require('./tools/web/metro');

module.exports = createMetroConfig(__dirname);
