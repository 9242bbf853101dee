const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// An optional dependency of react-native-ui-lib that loads SVGs over the network.
const remoteSvgLoader = /node_modules[/\\]react-native-svg[/\\]css[/\\]/;

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, remoteSvgLoader].flat(),
  },
});
