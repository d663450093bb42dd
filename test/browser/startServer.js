const {startPreviewServer} = require('../../dev/previewServer');

const PORT = 8083;

module.exports = async function startServer() {
    globalThis.previewServer = await startPreviewServer(PORT);
    process.env.PREVIEW_URL = globalThis.previewServer.url;
};
