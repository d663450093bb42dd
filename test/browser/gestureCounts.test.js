/** Each job takes the gestures of one `tapInPlace`, which fails when a control is not on screen without scrolling. */
const {setUpBrowser} = require('./setUpBrowser');

const {openSheet, expectText} = setUpBrowser();

const END_TURN_PAUSE_MS = 800;

function findFirstWeapons({findById}) {
    return [0, 1, 2].map((index) => findById('weapon-checkbox', index));
}

test('10 damage to a torso takes 2 gestures, and a further hit 1', async () => {
    const {tapInPlace} = await openSheet(['brawler']);
    await tapInPlace('damage-amount-10', 'location-LT');
    await expectText('location-LT', /5\/15/);
    await tapInPlace('location-RT');
    await expectText('location-RT', /5\/15/);
});

test('20 damage to an arm, overflowing inward, takes 2 gestures', async () => {
    const {tapInPlace} = await openSheet(['skiff']);
    await tapInPlace('damage-amount-20', 'location-LA');
    await expectText('toast', /^Left arm destroyed, .*left torso/);
});

test('a critical on screen takes 1 gesture', async () => {
    const {tapAll, tapInPlace} = await openSheet(['brawler']);
    await tapAll('tab-criticals');
    await tapInPlace('slot-HD-1');
    await expectText('slot-HD-1', /Hit · 1 of 2/);
});

test.each([
    ['RL', 3],
    ['RA', 9],
    ['CT', 11],
])('a critical off screen, in %s slot %i, takes 2 gestures', async (code, index) => {
    const {tapAll, tapInPlace} = await openSheet(['brawler']);
    await tapAll('tab-criticals');
    await tapInPlace(`criticals-location-${code}`, `slot-${code}-${index}`);
    await expectText(`slot-${code}-${index}`, /destroyed/i);
});

test('running, firing three weapons, counting ammunition and resolving heat takes 5 gestures', async () => {
    const preview = await openSheet(['brawler']);
    await preview.tapAll('tab-weapons');
    await preview.tapInPlace('movement-mode-run', ...findFirstWeapons(preview), 'end-turn-button');
    await expectText('header-heat', /^2$/);
    await expectText('ammo-row', /used ×1$/);
});

test('repeating that turn takes 3 gestures', async () => {
    const preview = await openSheet(['brawler']);
    await preview.tapAll('tab-weapons', 'movement-mode-run', ...findFirstWeapons(preview), 'end-turn-button');
    await preview.page.waitForTimeout(END_TURN_PAUSE_MS);
    await preview.tapInPlace('movement-mode-run', 'repeat-fire-button', 'end-turn-button');
    await expectText('header-heat', /^4$/);
    await expectText('ammo-row', /used ×2$/);
});

test('Undo takes 1 gesture, also after a restart', async () => {
    const {tapAll, tapInPlace, reloadPage} = await openSheet(['brawler']);
    await tapAll('damage-amount-10', 'location-LT');
    await reloadPage();
    await tapInPlace('undo-button');
    await expectText('location-LT', /15\/15/);
});
