module.exports = function stopServer() {
    return globalThis.previewServer.stop();
};
