const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo's default configuration for a project root in `dev/`, extended to watch the repository. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(projectRoot, '../..')] };
};
