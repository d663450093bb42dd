const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {setTimeout: waitForTimeout} = require('node:timers/promises');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 250;

async function isServing(origin) {
    return fetch(`${origin}/status`).then(
        (response) => response.ok,
        () => false,
    );
}

/** Starts Metro on `port` and builds the bundle of the page once. Resolves to `{origin, url, stop}`. */
async function startPreviewServer(port, {stdio = 'ignore'} = {}) {
    const origin = `http://${HOST}:${port}`;
    if (await isServing(origin)) {
        throw new Error(`port ${port} is already in use`);
    }
    const cliArguments = ['start', '--config', path.join(__dirname, 'metro.config.js'), '--host', HOST, '--port', String(port), '--no-interactive'];
    const cliPath = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
    // Under Jest, NODE_ENV is 'test', in which React Native's server refuses to start.
    const env = {...process.env, NODE_ENV: 'development'};
    const metro = spawn(process.execPath, [cliPath, ...cliArguments], {cwd: PROJECT_DIRECTORY, env, stdio});
    const exited = once(metro, 'exit');
    process.once('exit', () => metro.kill());
    // A signal skips the `exit` event unless it is handled.
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.once(signal, () => process.exit(1)));

    while (!(await isServing(origin))) {
        if (metro.exitCode !== null) {
            throw new Error(`Metro exited with code ${metro.exitCode} before it served port ${port}`);
        }
        await waitForTimeout(POLL_INTERVAL_MS);
    }
    const bundleResponse = await fetch(`${origin}/dev/index.bundle?platform=web&dev=false&minify=false`);
    const bundleText = await bundleResponse.text();
    if (!bundleResponse.ok) {
        metro.kill();
        throw new Error(`The preview bundle failed to build: ${bundleText}`);
    }

    async function stop() {
        metro.kill();
        await exited;
    }

    return {origin, url: `${origin}/dev/index.html`, stop};
}

module.exports = {startPreviewServer};
