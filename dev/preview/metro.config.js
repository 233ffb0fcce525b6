const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

/** Resolves modules for a browser, with react-native-web as the only alias. */
function resolveWebRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  // The page supplies the API address, so one cache serves every address.
  cacheVersion: 'preview',
  resolver: {
    platforms: ['web'],
    resolveRequest: resolveWebRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
