/** Serves the preview to a browser. It maps React Native to react-native-web and swaps nothing else. */
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_MODULES = {
    'react-native': 'react-native-web',
    'react-native/Libraries/Image/AssetRegistry': 'react-native-web/asset-registry',
};

module.exports = mergeConfig(phoneConfig, {
    projectRoot: path.join(__dirname, '..'),
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest({...context, preferNativePlatform: false}, WEB_MODULES[moduleName] ?? moduleName, platform),
    },
});
