const {setUpBrowser} = require('./setUpBrowser');

const {openList, openSheet} = setUpBrowser();

const MIN_TARGET_SIZE = 44;
const SCROLL_DELAY_MS = 500;
// The status bar and the home bar of a 390 × 844 phone.
const PHONE_INSETS = {top: 47, bottom: 34};
const LONG_NAME = `"Quoted" 🤖 مقاتل ${'W'.repeat(500)} ${'word '.repeat(90)}`;

function findSmallTargets(page) {
    return page
        .locator('[role=button]:visible, [role=checkbox]:visible, [role=radio]:visible, [role=tab]:visible')
        .evaluateAll(
            (elements, minSize) =>
                elements
                    .filter(
                        (element) =>
                            Math.round(Math.min(element.offsetWidth, element.offsetHeight)) < minSize && !element.dataset.testid?.startsWith('heat-step'),
                    )
                    .map((element) => `${element.ariaLabel} ${element.offsetWidth}×${element.offsetHeight}`),
            MIN_TARGET_SIZE,
        );
}

test.each(['brawler', 'mule', 'trivet'])('the whole diagram of the %s fits a phone without scrolling', async (sampleName) => {
    const {findById} = await openSheet([sampleName], {insets: PHONE_INSETS});
    const overflow = await findById('location-HD').evaluate((element) => {
        const scrollView = element.parentElement.parentElement.parentElement;
        return scrollView.scrollHeight - scrollView.clientHeight;
    });
    expect(overflow).toBe(0);
});

test.each(['armor', 'weapons', 'criticals', 'heat', 'pilot'])('every touch target of the %s tab is at least 44 points', async (tab) => {
    const {tapAll, page} = await openSheet(['warden', 'brawler', 'skiff', 'anvil']);
    await tapAll('damage-amount-20', 'location-LL', `tab-${tab}`);
    expect(await findSmallTargets(page)).toEqual([]);
});

test('a toast and due rolls move no control', async () => {
    const {tapAll, findById} = await openSheet(['brawler']);
    await tapAll('damage-amount-20');
    const expectedBox = await findById('location-LA').boundingBox();
    await tapAll('location-LA');
    await findById('due-roll').waitFor();
    expect(await findById('location-LA').boundingBox()).toEqual(expectedBox);
});

test('a nickname of 1,000 characters leaves the controls of the card and the header in place', async () => {
    const {tapAll, tapInPlace, findById, findByLabel} = await openList(['brawler']);
    await tapAll('unit-menu-button', findByLabel('Nickname'));
    await findById('name-field').fill(LONG_NAME);
    await tapAll(findByLabel('Save'));
    expect((await findById('unit-card').boundingBox()).height).toBeLessThan(150);
    await tapInPlace('unit-menu-button', 'dialog-close', 'unit-card', 'location-CT', 'undo-button');
});

test.each([844, 640])('at height %i, the Criticals tab reopens with the last location at the top', async (height) => {
    const {tapAll, findById, page} = await openSheet(['anvil'], {viewport: {width: 390, height}});
    const measureTop = async (code) => {
        await page.waitForTimeout(SCROLL_DELAY_MS);
        return Math.round((await findById(`location-menu-${code}`).boundingBox()).y);
    };
    await tapAll('tab-criticals', 'criticals-location-CT');
    const expectedTop = await measureTop('CT');
    for (const code of ['CT', 'LT', 'RT', 'RA', 'LL', 'RL']) {
        await tapAll(`criticals-location-${code}`, 'tab-pilot', 'tab-criticals');
        expect([code, await measureTop(code)]).toEqual([code, expectedTop]);
    }
});

test('a list under another screen does not mount its rows', async () => {
    const {tapAll, page} = await openSheet(Array(40).fill('skiff'));
    await page.waitForTimeout(SCROLL_DELAY_MS);
    await tapAll('back-button');
    await page.waitForTimeout(SCROLL_DELAY_MS);
    expect(await page.getByTestId('unit-card').count()).toBeLessThan(20);
});

test.each(['CT', 'LT', 'RT', 'LA', 'RA', 'LL', 'RL'])('no section overlaps another when the Criticals tab opens at %s', async (code) => {
    const {tapAll, page} = await openSheet(['anvil']);
    await tapAll('tab-criticals', `criticals-location-${code}`, 'tab-pilot', 'tab-criticals');
    await page.waitForTimeout(SCROLL_DELAY_MS);
    const sectionTops = await page.getByTestId(/^location-menu-/).evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
    const distances = sectionTops
        .sort((first, second) => first - second)
        .slice(1)
        .map((top, index) => top - sectionTops[index]);
    expect(Math.min(...distances)).toBeGreaterThan(7 * MIN_TARGET_SIZE);
});
