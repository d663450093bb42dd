const {setTimeout: waitForTimeout} = require('node:timers/promises');
const {getSamplePath, openPreviewPage} = require('../../dev/previewPage');
const {launchChromium} = require('../../scripts/chromium');

const TEXT_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 50;

/** Gives the test file a browser. A test fails when its page throws. */
function setUpBrowser() {
    let browser;
    let preview;
    beforeAll(async () => {
        browser = await launchChromium();
    });
    afterEach(async () => {
        await preview.close();
        expect(preview.pageErrors).toEqual([]);
    });
    afterAll(() => browser.close());

    async function openList(sampleNames, options) {
        preview = await openPreviewPage(browser, process.env.PREVIEW_URL, options);
        if (sampleNames.length > 0) {
            await preview.importFiles(sampleNames.map(getSamplePath));
        }
        return preview;
    }

    async function openSheet(sampleNames, options) {
        await (await openList(sampleNames, options)).tapAll('unit-card');
        await preview.findById('header-name').waitFor();
        return preview;
    }

    async function expectText(testId, expectedPattern) {
        const deadline = Date.now() + TEXT_TIMEOUT_MS;
        const readText = () => preview.findById(testId).textContent();
        while (!expectedPattern.test(await readText()) && Date.now() < deadline) {
            await waitForTimeout(POLL_INTERVAL_MS);
        }
        expect(await readText()).toMatch(expectedPattern);
    }

    return {openList, openSheet, expectText};
}

module.exports = {setUpBrowser};
