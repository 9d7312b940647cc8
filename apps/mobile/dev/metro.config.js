const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

const config = getDefaultConfig(__dirname);

// Expo finds the workspaces with fs.globSync, which Node 20 lacks. Metro would then watch only dev/.
config.watchFolders = ['apps/mobile', 'packages', 'node_modules'].map((directory) =>
  path.join(REPOSITORY_DIRECTORY, directory),
);

module.exports = config;
