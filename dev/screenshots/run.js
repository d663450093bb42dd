/** Writes build/screenshots/SIZE-SCHEME/STATE.png. Arguments narrow the run: `npm run screenshots -- 390x844-dark`. */
const path = require('node:path');
const {launchChromium} = require('../../scripts/chromium');
const {openPreviewPage} = require('../previewPage');
const {startPreviewServer} = require('../previewServer');
const {SCENES} = require('./scenes');

const PORT = 8084;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const RENDER_DELAY_MS = 250;
// `insets` are those of the status bar, the notch and the home bar.
const VIEWPORTS = [
    {width: 360, height: 640},
    {width: 390, height: 844, insets: {top: 47, bottom: 34}},
    {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
    {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
    {width: 1180, height: 820, insets: {top: 24, bottom: 20}},
];

function getVariants(filters) {
    return VIEWPORTS.flatMap((viewport) =>
        ['light', 'dark'].map((colorScheme) => ({name: `${viewport.width}x${viewport.height}-${colorScheme}`, viewport, colorScheme})),
    ).filter(({name}) => filters.length === 0 || filters.some((filter) => name.includes(filter)));
}

async function captureScene(browser, url, {name, viewport, colorScheme}, showScene) {
    const {insets, ...size} = viewport;
    const preview = await openPreviewPage(browser, url, {viewport: size, insets, colorScheme, deviceScaleFactor: 2});
    await showScene(preview, async (stateName, {delayMs = RENDER_DELAY_MS} = {}) => {
        await preview.page.waitForTimeout(delayMs);
        await preview.page.screenshot({path: path.join(OUTPUT_DIRECTORY, name, `${stateName}.png`)});
    });
    await preview.close();
}

async function captureScreenshots(filters) {
    const server = await startPreviewServer(PORT);
    const browser = await launchChromium();
    try {
        for (const variant of getVariants(filters)) {
            await Promise.all(Object.values(SCENES).map((showScene) => captureScene(browser, server.url, variant, showScene)));
            console.log(path.relative(process.cwd(), path.join(OUTPUT_DIRECTORY, variant.name)));
        }
    } finally {
        await browser.close();
        await server.stop();
    }
}

captureScreenshots(process.argv.slice(2));
