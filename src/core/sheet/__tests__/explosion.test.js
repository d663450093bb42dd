import {getExplosionFigures} from 'core/rules/explosives';
import {applyExplosion, toggleBinEmpty, toggleSlot} from 'core/sheet';
import {
    applySteps,
    CORE_2026,
    createEquippedSheet,
    createSampleSheet,
    destroyLocations,
    findComponent,
    getPoints,
    runTransition,
    STANDARD,
} from 'test/fixtures/sheets';

const brawler = createSampleSheet('brawler');
const warden = createSampleSheet('warden');
const explodeLocation = (sheet, code, amount, rules) => runTransition(sheet, applyExplosion, {code, amount}, rules).sheet;

test('an explosion bypasses armor and transfers through structure', () => {
    const sheet = explodeLocation(brawler, 'RT', 20);
    expect([getPoints(sheet, 'RT'), getPoints(sheet, 'CT')]).toEqual([
        [15, 0],
        [20, 11],
    ]);
});

test('CASE stops the transfer', () => {
    expect(getPoints(explodeLocation(warden, 'LT', 100), 'CT')).toEqual(getPoints(warden, 'CT'));
});

test('CASE in a torso stops an explosion that starts in its arm', () => {
    const sheet = explodeLocation(warden, 'RA', 100);
    expect([sheet.locations.RT.destroyed, getPoints(sheet, 'CT')]).toEqual([true, getPoints(warden, 'CT')]);
});

test('a Clan unit has CASE built in', () => {
    expect(explodeLocation(createSampleSheet('trivet'), 'LT', 100).locations.CT.structureLeft).toBe(21);
});

test('CASE II lets 1 point into structure and vents through rear armor', () => {
    const sheet = explodeLocation(createEquippedSheet('Right Torso', ['ISCASEII']), 'RT', 100);
    expect([getPoints(sheet, 'RT'), getPoints(sheet, 'RTR')]).toEqual([
        [15, 12],
        [0, 0],
    ]);
});

test('an explosion in a destroyed location passes inward whole', () => {
    expect(getPoints(explodeLocation(destroyLocations(brawler, ['RT']), 'RT', 10), 'CT')).toEqual([20, 8]);
});

test('Core 2026 caps an explosion at 20', () => {
    expect(explodeLocation(brawler, 'RT', 100, CORE_2026).locations.CT.structureLeft).toBe(11);
});

test('Core 2026 caps an explosion in CASE at 10', () => {
    expect(explodeLocation(warden, 'LT', 100, CORE_2026).locations.LT.structureLeft).toBe(5);
});

test.each([
    [STANDARD, 20],
    [CORE_2026, 14],
])('a Gauss rifle explodes for the damage of its rule set (%#)', (rules, expectedDamage) => {
    expect(getExplosionFigures(warden, findComponent(warden, 'Gauss Rifle'), rules).damage).toBe(expectedDamage);
});

test.each([
    ['autocannon ammunition', brawler, 'RT-2', true],
    ['a Gauss rifle', warden, 'RA-3', true],
    ['Gauss ammunition', warden, 'RA-10', false],
    ['a bin marked empty', applySteps(brawler, [[toggleBinEmpty, {binId: 'RT-2'}]]), 'RT-2', false],
    ['a second slot of a Gauss rifle', applySteps(warden, [[toggleSlot, {slotId: 'RA-3'}]]), 'RA-4', false],
])('marking %s sets canExplode as expected', (description, sheet, slotId, expectedValue) => {
    expect(runTransition(sheet, toggleSlot, {slotId}).canExplode).toBe(expectedValue);
});
