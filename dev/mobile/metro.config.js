const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served as an asset.
config.resolver.assetExts.push('wasm');
// The preview starts faster when a module is evaluated on first use. Devices keep Expo's default.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryFiles, options, getDependencies) => {
  const defaults = await getTransformOptions(entryFiles, options, getDependencies);
  if (options.platform !== 'web') return defaults;
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: true } };
};

module.exports = config;
