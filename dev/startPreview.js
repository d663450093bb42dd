const {startPreviewServer} = require('./previewServer');

const PORT = 8082;

// Exiting through `process.exit` lets the server stop Metro.
['SIGINT', 'SIGTERM'].forEach((signal) => process.once(signal, () => process.exit()));

startPreviewServer(PORT, {stdio: 'inherit'}).then(({url}) => {
    console.log(`\nThe Ironsheet preview is at ${url}\nSample units to import are in dev/samples.\n`);
});
