const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build swaps each font, and Ionicons' glyph map, for a smaller copy.
const webFonts = process.env.WEB_FONTS_DIR;

config.resolver.resolveRequest = (context, name, platform) => {
  const copy = webFonts && name.match(/\w+\.ttf$|Ionicons\.json$/)?.[0].replace('.ttf', '.woff2');
  return context.resolveRequest(context, copy ? join(webFonts, copy) : name, platform);
};

module.exports = config;
