const {execFileSync} = require('node:child_process');
const {chromium} = require('playwright-core');

/** Launches the browser that CHROMIUM_PATH names, by default the `chromium` on PATH. */
function launchChromium() {
    const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
    return chromium.launch({executablePath});
}

module.exports = {launchChromium};
