const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory. Metro only reloads files in watchFolders.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
