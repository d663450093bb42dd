module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        [
            'module-resolver',
            {
                cwd: __dirname,
                alias: {'^(core|infra|app)/(.+)': './src/\\1/\\2', '^test/(.+)': './test/\\1'},
            },
        ],
    ],
};
