const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const copyPdfResources = require('./scripts/copyPdfResources');

// Here, so that every way of bundling the app has them.
copyPdfResources();

const config = getDefaultConfig(__dirname);
const escaped = (path) => path.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

// Metro would otherwise watch the server's data and every build's output.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['data', 'data-demo', 'dist', '.cache', 'test-results'].map(
    (folder) => new RegExp(`^${escaped(join(__dirname, folder))}[\\\\/]`),
  ),
];

// Metro's cache is shared by the whole machine, and holds the absolute path of each DOM component.
config.cacheVersion = __dirname;

module.exports = config;
