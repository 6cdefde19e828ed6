const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build swaps Ionicons' font and glyph map for copies with only the icons in use.
const usedIcons = process.env.USED_ICONS_DIR;
const copies = { 'Ionicons.ttf': 'icons.woff2', 'Ionicons.json': 'icons.json' };

config.resolver.resolveRequest = (context, name, platform) => {
  const copy = usedIcons && copies[name.match(/\/(Ionicons\.\w+)$/)?.[1]];
  return context.resolveRequest(context, copy ? join(usedIcons, copy) : name, platform);
};

module.exports = config;
