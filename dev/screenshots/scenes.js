/** Each scene starts on an empty preview and calls `capture(name)` in every state worth looking at. */
const fs = require('node:fs');
const {strToU8, zipSync} = require('fflate');
const {getSamplePath} = require('../previewPage');

const FORCE = ['brawler', 'warden', 'skiff', 'anvil'].map(getSamplePath);
const LONG_NAME = `Sample "Ironmonger's" Heavy Siege Walker 🤖 مقاتل; DROP TABLE Unit; ${'of the Outer Marches '.repeat(45)}`;

function readSample(name) {
    return fs.readFileSync(getSamplePath(name), 'utf8');
}

function createVariants(count) {
    const sampleNames = ['brawler', 'warden', 'skiff', 'anvil', 'mule', 'trivet'];
    return Array.from({length: count}, (_, index) => {
        const text = readSample(sampleNames[index % sampleNames.length]);
        const model = `V-${index + 1}`;
        return {name: `${text.match(/^chassis:(.*)/im)[1]} ${model}.mtf`, content: text.replace(/^model:.*/im, `model:${model}`)};
    });
}

async function showImport({pickFiles, tapAll, findById, findByLabel, swipeLeft, page}, capture) {
    await findById('import-button').waitFor();
    await capture('list-empty');
    const brawler = readSample('brawler');
    await pickFiles([
        {name: 'brawler.mtf', content: brawler},
        {name: 'custom.mtf', content: readSample('skiff').replace('-Empty-', 'Arc Thrower')},
        {name: 'no-mass.mtf', content: brawler.replace(/^mass:.*/im, '')},
        {name: 'old.mtf', content: Buffer.from([0x63, 0xe9, 0x0a])},
        {name: 'tank.blk', content: '<UnitType>\nTank\n</UnitType>\n'},
    ]);
    await findById('import-done-button').waitFor();
    await capture('import-summary');
    await tapAll('import-done-button', 'unit-menu-button');
    await capture('list-menu');
    await tapAll(findByLabel('Nickname'));
    await findById('name-field').fill(LONG_NAME);
    await capture('list-nickname');
    await findById('name-field').press('Enter');
    await swipeLeft(findById('unit-card', 0), 110, () => capture('list-swipe'));
    await capture('list-delete');
    await tapAll(findByLabel('Cancel'), 'unit-card');
    await capture('sheet-long-name');
    await tapAll('back-button');
    await pickFiles(createVariants(38));
    await findById('import-cancel-button').waitFor();
    await capture('import-progress', {delayMs: 0});
    await tapAll('import-done-button');
    await capture('list-forty');
    await page.getByTestId('unit-search').fill('zzz');
    await capture('list-no-match');
    await page.getByTestId('unit-search').fill('mule');
    await tapAll(findById('unit-card', 1));
    await capture('sheet-quad');
}

async function showArchive({pickFiles, tapAll, findById, findByLabel}, capture) {
    await pickFiles([{name: 'broken.zip', content: 'not a zip archive at all, only text'}]);
    await findByLabel('Pick another file').waitFor();
    await capture('archive-damaged');
    const entries = createVariants(60).map(({name, content}) => [`samples/invented/${name}`, strToU8(content)]);
    await pickFiles([{name: 'sample_units.zip', content: zipSync(Object.fromEntries(entries))}], findByLabel('Pick another file'));
    await findById('archive-search').fill('trivet');
    await tapAll(findByLabel('Add Sample Trivet V-12'), findByLabel('Increase Sample Trivet V-12'));
    await capture('archive-search');
    await tapAll('archive-import-button', 'import-done-button');
    await capture('list-with-archive');
    await tapAll('unit-card');
    await capture('sheet-tripod');
}

async function showGame({importFiles, tapAll, findById, findByLabel, page}, capture) {
    const showTab = async (tab) => (await findById(`tab-${tab}`).count()) > 0 && tapAll(`tab-${tab}`);
    const openUnit = (index) => tapAll(findById('unit-chip', index));
    await importFiles(FORCE);
    await tapAll('unit-card');
    await openUnit(3);
    await capture('sheet-hardened');
    await tapAll('damage-amount-other', 'keypad-1', 'keypad-5', 'keypad-0');
    await capture('sheet-keypad');
    await tapAll('keypad-confirm', 'location-LT');
    await tapAll('location-CT');
    await capture('sheet-destroyed');
    await openUnit(0);
    await tapAll(
        'damage-amount-10',
        'location-CT',
        'damage-amount-7',
        'location-LL',
        'damage-amount-3',
        'location-CTR',
        'damage-amount-12',
        'location-RT',
        'location-RT',
    );
    await tapAll('damage-amount-15', 'location-LA', 'location-LA');
    await capture('sheet-armor-toast');
    await tapAll('tab-criticals', 'criticals-location-LL', 'slot-LL-3', 'criticals-location-RA', 'slot-RA-6');
    await capture('sheet-criticals');
    await tapAll('slot-RA-6', 'location-menu-RA');
    await capture('sheet-location-menu');
    await tapAll('dialog-close', 'due-roll');
    await capture('sheet-roll');
    await tapAll('dialog-close', 'tab-weapons', 'movement-mode-run', findById('weapon-checkbox', 0), findById('weapon-checkbox', 1), 'end-turn-button');
    await openUnit(1);
    await tapAll('target-button', findByLabel('Distance 7 hexes'), findByLabel('Moved 3–4 hexes'));
    await capture('sheet-target');
    await tapAll('dialog-close', 'movement-mode-walk');
    for (const checkbox of await page.getByTestId('weapon-checkbox').all()) {
        await tapAll(checkbox);
    }
    await findById('target-button').scrollIntoViewIfNeeded();
    await capture('sheet-weapons-target');
    await tapAll('weapon-details');
    await capture('sheet-weapon-details');
    await tapAll('dialog-close', 'turn-heat-button');
    await capture('sheet-turn-heat');
    await tapAll('dialog-close', 'tab-heat', 'heat-step-16');
    await capture('sheet-heat');
    await tapAll(page.getByLabel(/^Run \d/));
    await capture('sheet-movement');
    await tapAll('dialog-close', 'tables-button');
    await capture('sheet-tables');
    await tapAll(findByLabel('Cluster'));
    await capture('sheet-cluster-table');
    await tapAll('dialog-close');
    await openUnit(0);
    await tapAll('tab-weapons', 'repeat-fire-button', 'movement-mode-run');
    await findById('target-button').scrollIntoViewIfNeeded();
    await capture('sheet-weapons');
    await tapAll('tab-pilot', 'pilot-hit-2');
    await capture('sheet-pilot');
    await tapAll('sheet-menu-button', findByLabel('History'));
    await capture('history');
    await tapAll(findByLabel('Back'));
    await showTab('armor');
    await tapAll('damage-amount-5');
    await capture('sheet-armor');
    await openUnit(2);
    await tapAll('tab-pilot', 'pilot-hit-6');
    await capture('sheet-dead-pilot');
    await tapAll('back-button');
    await capture('list');
}

async function showSettings({importFiles, pickFiles, tapAll, findByLabel, findById, page}, capture) {
    await importFiles([
        {name: 'warden.mtf', content: readSample('warden')},
        {name: 'minimal.mtf', content: 'chassis:Sample Hauler\nmass:40\nwalk mp:4\n'},
    ]);
    await tapAll(findById('unit-card', 1), 'tab-weapons');
    await capture('sheet-no-weapons');
    await tapAll('sheet-menu-button', findByLabel('History'));
    await capture('history-empty');
    await tapAll(findByLabel('Back'), 'back-button', 'settings-button');
    await capture('settings');
    await pickFiles([{name: 'backup.json', content: '{"format": "ironsheet-backup", "version": 99}'}], page.getByLabel(/^Restore backup/));
    await findById('dialog').waitFor();
    await capture('settings-restore-refused');
    await tapAll('dialog-close', findByLabel('About Ironsheet'));
    await capture('about');
    await tapAll(findByLabel('Back'), findByLabel('High contrast'), findByLabel('Back'), 'unit-card');
    if ((await findById('tab-armor').count()) > 0) {
        await tapAll('tab-armor');
    }
    await tapAll('damage-amount-20', 'location-LA', 'location-LA');
    await capture('high-contrast');
    await tapAll('back-button', 'settings-button', page.getByRole('radio', {name: 'Standard', exact: true}), findByLabel('200%'));
    await capture('large-text-settings');
    await tapAll(findByLabel('Back'));
    await capture('large-text-list');
    await tapAll('unit-card');
    await capture('large-text-armor');
    for (const tab of ['weapons', 'criticals', 'heat', 'pilot']) {
        await tapAll(`tab-${tab}`);
        await capture(`large-text-${tab}`);
    }
}

/** Replaces `text` throughout the stored database with a `replacement` of the same length. */
function patchDatabase(page, text, replacement) {
    return page.evaluate(
        async (patch) => {
            const waitForRequest = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
            const store = (await waitForRequest(indexedDB.open('keyval-store'))).transaction('keyval', 'readwrite').objectStore('keyval');
            const bytes = await waitForRequest(store.get('database'));
            const content = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
            const patchedBytes = Uint8Array.from(content.replaceAll(patch.text, patch.replacement), (character) => character.charCodeAt(0));
            await waitForRequest(store.put(patchedBytes, 'database'));
        },
        {text, replacement},
    );
}

async function showFailures({importFiles, tapAll, findByLabel, page}, capture) {
    await importFiles([getSamplePath('brawler')]);
    await tapAll('unit-card', 'location-HD');
    await page.waitForTimeout(300);
    await patchDatabase(page, 'pilotHits', 'badRollId');
    await page.reload();
    await findByLabel('Back to units').waitFor();
    await capture('recovery');
    await patchDatabase(page, 'SQLite format', 'Broken format');
    await page.reload();
    await findByLabel('Retry').waitFor();
    await capture('startup-error');
    await page.route('**/*.wasm', () => {});
    await page.reload();
    await capture('loading');
}

module.exports = {SCENES: {showImport, showArchive, showGame, showSettings, showFailures}};
