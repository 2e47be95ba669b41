const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Lottie's web player is bundled, so that it never asks a CDN.
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(
  ...['dist', 'out', 'test-results'].map(
    (folder) => new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`),
  ),
);

module.exports = config;
