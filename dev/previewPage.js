/** Drives the preview by touch, for the browser tests, the screenshots and the benchmarks. */
const path = require('node:path');
const {setTimeout: waitForTimeout} = require('node:timers/promises');

const PHONE_VIEWPORT = {width: 390, height: 844};
const LONG_PRESS_MS = 700;
const INPUT_DELAY_MS = 300;
const SWIPE_STEP_COUNT = 10;

function getSamplePath(name) {
    return path.join(__dirname, 'samples', `sample-${name}.mtf`);
}

/** Opens `url` with empty storage. `pageErrors` collects uncaught errors. */
async function openPreviewPage(browser, url, {viewport = PHONE_VIEWPORT, insets = {}, ...contextOptions} = {}) {
    const context = await browser.newContext({viewport, hasTouch: true, isMobile: true, reducedMotion: 'reduce', ...contextOptions});
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.setDefaultTimeout(15000);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.goto(url);

    const findById = (testId, index = 0) => page.getByTestId(testId).filter({visible: true}).nth(index);
    const findByLabel = (label) => page.getByLabel(label, {exact: true}).filter({visible: true}).last();
    const toLocator = (target) => (typeof target === 'string' ? findById(target) : target);
    const dispatchTouch = (type, point) => session.send('Input.dispatchTouchEvent', {type, touchPoints: point ? [point] : []});

    async function getCenter(target) {
        const {x, y, width, height} = await toLocator(target).boundingBox();
        return {x: x + width / 2, y: y + height / 2};
    }

    /** Each target is a test id or a locator. */
    async function tapAll(...targets) {
        for (const target of targets) {
            await toLocator(target).tap();
        }
    }

    /** Like tapAll, but never scrolls: it throws when a target is off screen or covered. */
    async function tapInPlace(...targets) {
        for (const target of targets) {
            await page.waitForTimeout(INPUT_DELAY_MS);
            const point = await getCenter(target);
            if (!(await toLocator(target).evaluate((element, {x, y}) => element.contains(document.elementFromPoint(x, y)), point))) {
                throw new Error(`target ${target} is not reachable at ${JSON.stringify(point)}`);
            }
            await page.touchscreen.tap(point.x, point.y);
        }
    }

    /** The preview copies its database to IndexedDB just after a commit, so this waits a moment first. */
    async function reloadPage() {
        await page.waitForTimeout(INPUT_DELAY_MS);
        await page.reload();
    }

    async function holdTouch(target) {
        await dispatchTouch('touchStart', await getCenter(target));
        await waitForTimeout(LONG_PRESS_MS);
        await dispatchTouch('touchEnd');
    }

    /** `beforeRelease` runs while the finger is still down. */
    async function swipeLeft(target, distance, beforeRelease) {
        const {x, y} = await getCenter(target);
        await dispatchTouch('touchStart', {x, y});
        for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
            await dispatchTouch('touchMove', {x: x - (distance * step) / SWIPE_STEP_COUNT, y});
        }
        // A finger that is still moving starts a fling, and Chromium spends the next tap on stopping it.
        await waitForTimeout(INPUT_DELAY_MS);
        await beforeRelease?.();
        await dispatchTouch('touchEnd');
    }

    /** `files` are paths, or `{name, content}` objects. */
    async function pickFiles(files, trigger = 'import-button') {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapAll(trigger)]);
        await chooser.setFiles(
            files.map((file) => (typeof file === 'string' ? file : {name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.content)})),
        );
    }

    async function importFiles(files) {
        await pickFiles(files);
        await findById('import-done-button').tap({timeout: 120000});
    }

    return {
        page,
        session,
        pageErrors,
        findById,
        findByLabel,
        getCenter,
        dispatchTouch,
        tapAll,
        tapInPlace,
        holdTouch,
        swipeLeft,
        pickFiles,
        importFiles,
        reloadPage,
        close: () => context.close(),
    };
}

module.exports = {getSamplePath, openPreviewPage};
