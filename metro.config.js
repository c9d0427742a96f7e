const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The server has its own node_modules, which Metro would otherwise crawl and watch.
const serverDirectoryPattern = path.join(__dirname, 'server', path.sep).replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: new RegExp(`^${serverDirectoryPattern}`) },
});
