const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Returns a pattern for every path under a top-level `directory`. */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so cached output is valid only for their values.
  cacheVersion: JSON.stringify([
    process.env.PSALMKEY_API_URL,
    process.env.API_PORT,
  ]),
  resolver: {
    // Keeps the file watcher out of the Python environment and build output.
    blockList: ['server', 'build'].map(createDirectoryPattern),
  },
});
