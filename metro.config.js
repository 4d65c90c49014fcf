const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// The Python environment and build output hold thousands of files that Metro need not watch.
const blockList = ['server', 'out', 'vendor'].map(
  name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList},
});
