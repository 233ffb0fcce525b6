const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Returns a pattern for every path under a top-level `directory`. */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the file watcher out of the Python environment and build output.
    blockList: ['server', 'build'].map(createDirectoryPattern),
  },
});
