const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

/** Matches the absolute path, so that a package's own `build` directory stays visible. */
function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  resolver: {
    blockList: ['build', 'hub']
      .map(createDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
});

module.exports = withNativeWind(config, {
  input: './src/themes/global.css',
  // NativeWind's default of 14 would shrink every size that Tailwind gives in rem.
  inlineRem: 16,
});
