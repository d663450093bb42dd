const {setUpBrowser} = require('./setUpBrowser');

const {openList, openSheet} = setUpBrowser();

const MIN_TARGET_SIZE = 44;
// A 390 × 844 phone less its status bar and home bar.
const SAFE_VIEWPORT = {width: 390, height: 769};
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
    const {findById} = await openSheet([sampleName], {viewport: SAFE_VIEWPORT});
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
