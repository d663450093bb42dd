const {startPreviewServer} = require('./previewServer');

const PORT = 8082;

startPreviewServer(PORT, {stdio: 'inherit'}).then(({url}) => {
    console.log(`\nThe Ironsheet preview is at ${url}\nSample units to import are in dev/samples.\n`);
});
