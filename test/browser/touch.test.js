const fs = require('node:fs');
const {zipSync} = require('fflate');
const {getSamplePath} = require('../../dev/previewPage');
const {setUpBrowser} = require('./setUpBrowser');

const {openList, openSheet, expectText} = setUpBrowser();

test('an imported file appears as a card', async () => {
    await openList(['brawler']);
    await expectText('unit-card', /^Sample Brawler SB-155 tons/);
});

test('fifty fast taps remove exactly fifty points', async () => {
    const {getCenter, dispatchTouch} = await openSheet(['anvil']);
    const point = await getCenter('location-CT');
    await Promise.all(Array.from({length: 50}, () => [dispatchTouch('touchStart', point), dispatchTouch('touchEnd')]).flat());
    await expectText('location-CT', /18\/68/);
});

test('a long press takes back one hit and adds none', async () => {
    const {tapAll, holdTouch} = await openSheet(['brawler']);
    await tapAll('location-CT', 'location-CT');
    await holdTouch('location-CT');
    await expectText('location-CT', /19\/20/);
});

test('a swipe deletes a card after confirmation', async () => {
    const {swipeLeft, tapAll} = await openList(['brawler', 'skiff']);
    await swipeLeft('unit-card', 130);
    await tapAll('confirm-button');
    await expectText('unit-card', /^Sample Skiff/);
});

test('a reload restores the unit, the tab and the values', async () => {
    const {tapAll, findById, reloadPage} = await openSheet(['brawler', 'skiff']);
    await tapAll(findById('unit-chip', 1), 'tab-pilot', 'pilot-hit-3');
    await reloadPage();
    await expectText('header-name', /^Sample Skiff/);
    await expectText('pilot-hits-damaged', /^3 of 6/);
});

test('an archive is searched and kept across a reload', async () => {
    const {pickFiles, tapAll, findById, findByLabel, reloadPage} = await openList([]);
    const content = zipSync(Object.fromEntries(['mule', 'skiff'].map((name) => [`units/${name}.mtf`, fs.readFileSync(getSamplePath(name))])));
    await pickFiles([{name: 'units.zip', content}]);
    await findByLabel('Archive menu').waitFor();
    await reloadPage();
    await tapAll('archive-button');
    await findById('archive-search').fill('ski');
    await tapAll(findByLabel('Add skiff'), 'archive-import-button', 'import-done-button');
    await expectText('unit-card', /^Sample Skiff/);
});
