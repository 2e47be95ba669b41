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

// A module runs when it is first used, so the start pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
