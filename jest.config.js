// These packages ship ES modules or Flow, so Babel has to compile them.
const COMPILED_PACKAGES = ['react-native', '@react-native', '@react-navigation', '@shopify/flash-list', '@exodus/bytes', 'uuid'];
const transformIgnorePatterns = [`node_modules/(?!${COMPILED_PACKAGES.join('|')})`];

function createNodeProject(displayName, testMatch) {
    return {displayName, testMatch, testEnvironment: 'node', transformIgnorePatterns};
}

module.exports = {
    testTimeout: 60000,
    projects: [
        createNodeProject('core', ['<rootDir>/src/core/**/*.test.js']),
        createNodeProject('infra', ['<rootDir>/src/infra/**/*.test.js', '<rootDir>/test/{storage,native}/**/*.test.js']),
        {
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testMatch: ['<rootDir>/src/app/**/*.test.js', '<rootDir>/test/acceptance/**/*.test.js'],
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/mockNativeViews.js'],
            transformIgnorePatterns,
        },
    ],
};
