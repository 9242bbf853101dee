const os = require('node:os');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const projectRoot = path.resolve(__dirname, '../..');

// Native sources are most of node_modules. Skipping them shortens the crawl.
const nativeSourcePattern =
  /node_modules[/\\](@[^/\\]+[/\\])?[^/\\]+[/\\](android|ios|apple|windows|React|ReactAndroid|ReactCommon)([/\\]|$)/;
const testOutputPattern = /[/\\](test-results|__tests__)([/\\]|$)/;

/** The renderer is the only module that the preview maps. */
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

const reportBuildError = event => {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
};

const createMetroConfig = port =>
  mergeConfig(phoneConfig, {
    watchFolders: [projectRoot],
    maxWorkers: Math.min(3, os.availableParallelism()),
    reporter: {update: reportBuildError},
    server: {port},
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: [nativeSourcePattern, testOutputPattern],
      resolveRequest,
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      // The default is an absolute path, which ties the cache to one checkout.
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
  });

module.exports = {createMetroConfig};
