module.exports = {
    rootDir: '../..',
    testMatch: ['<rootDir>/test/browser/*.test.js'],
    testEnvironment: 'node',
    testTimeout: 120000,
    // Playwright sends functions to the page as source text, so they must stay uncompiled.
    transform: {},
    globalSetup: '<rootDir>/test/browser/startServer.js',
    globalTeardown: '<rootDir>/test/browser/stopServer.js',
    maxWorkers: 2,
};
