const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when first used, so a widget task pays for neither the screens nor unused cards.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The cache holds a whole Home Assistant, which Metro would otherwise crawl.
const cache = path.join(__dirname, '.cache', path.sep).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${cache}`)].flat();

module.exports = config;
