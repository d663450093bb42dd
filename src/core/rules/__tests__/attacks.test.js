import {getFallDamage, getPhysicalAttacks} from 'core/rules/physicalAttacks';
import {getClusterTable, getHitLocationTables} from 'core/rules/referenceTables';
import {getTargetMovementModifier, getToHit} from 'core/rules/toHit';
import {getWeaponProfile} from 'core/rules/weapons';
import {selectAmmoBin, setHeat, setMovement, toggleMarker, updateTarget} from 'core/sheet';
import {applySteps, CORE_2026, createEquippedSheet, createSampleSheet, findComponent, markSlots, STANDARD} from 'test/fixtures/sheets';

const brawler = createSampleSheet('brawler');

function getToHitValue(sheet, weaponName, targetDistance, rules = STANDARD) {
    const toHit = getToHit(applySteps(sheet, [[updateTarget, {targetDistance}]]), findComponent(sheet, weaponName), rules);
    return toHit.unavailableReason ?? toHit.value;
}

function loadAmmo(sheet, weaponName, binId) {
    return applySteps(sheet, [[selectAmmoBin, {weaponId: findComponent(sheet, weaponName).id, binId}]]);
}

describe('getToHit with gunnery 4', () => {
    test.each([
        [1, 10],
        [6, 5],
        [7, 4],
        [8, 6],
        [14, 6],
        [15, 8],
        [21, 8],
        [22, 'Out of range'],
    ])('an LRM at distance %i gives %s', (distance, expectedValue) => {
        expect(getToHitValue(brawler, 'LRM 10', distance)).toBe(expectedValue);
    });

    test.each([
        ['a run', applySteps(brawler, [[setMovement, {movementMode: 'run'}]]), 6],
        ['a target that jumped 5 hexes', applySteps(brawler, [[updateTarget, {targetHexesMoved: 5, isTargetJumping: true}]]), 7],
        ['another modifier', applySteps(brawler, [[updateTarget, {targetModifier: -4}]]), 0],
        ['heat 13', applySteps(brawler, [[setHeat, {heat: 13}]]), 6],
        ['a prone attacker', applySteps(brawler, [[toggleMarker, {marker: 'isProne'}]]), 6],
        ['one sensor hit', markSlots(brawler, ['HD-1']), 6],
        ['two sensor hits', markSlots(brawler, ['HD-1', 'HD-4']), 'Sensors destroyed'],
        ['both arm actuators', markSlots(brawler, ['RA-1', 'RA-2']), 6],
        ['a shoulder, which replaces the actuators', markSlots(brawler, ['RA-0', 'RA-1']), 8],
        ['the shoulder of the other arm', markSlots(brawler, ['LA-0']), 4],
        ['a targeting computer', createEquippedSheet('Right Torso', ['ISTargeting Computer']), 3],
    ])('an autocannon at short range with %s', (description, sheet, expectedValue) => {
        expect(getToHitValue(sheet, 'AC/10', 3)).toBe(expectedValue);
    });

    test('a targeting computer does not aid missiles', () => {
        expect(getToHitValue(createEquippedSheet('Right Torso', ['ISTargeting Computer']), 'LRM 10', 7)).toBe(4);
    });

    test('a pulse laser has its own modifier', () => {
        expect(getToHitValue(createSampleSheet('trivet'), 'Large Pulse Laser', 3)).toBe(2);
    });

    test('cluster ammunition gives −1', () => {
        expect(getToHitValue(loadAmmo(createSampleSheet('anvil'), 'LB 10-X AC', 'LT-4'), 'LB 10-X AC', 3)).toBe(3);
    });

    test('a split weapon suffers from its arm', () => {
        expect(getToHitValue(markSlots(createSampleSheet('anvil'), ['RA-0']), 'AC/20', 3)).toBe(8);
    });

    test('Core 2026 ignores the lower arm actuator', () => {
        expect(getToHitValue(markSlots(brawler, ['RA-2']), 'AC/10', 3, CORE_2026)).toBe(4);
    });

    test('Core 2026 drops the modifier of an MRM', () => {
        const sheet = createEquippedSheet('Right Torso', ['MRM 10', 'MRM 10']);
        expect([STANDARD, CORE_2026].map((rules) => getToHitValue(sheet, 'MRM 10', 3, rules))).toEqual([5, 4]);
    });
});

test('getTargetMovementModifier changes at the edges of its bands', () => {
    expect([2, 3, 4, 5, 6, 7, 9, 10, 17, 18, 24, 25].map(getTargetMovementModifier)).toEqual([0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6]);
});

test('high-explosive ammunition changes the ranges and damage of an ATM', () => {
    const sheet = loadAmmo(createSampleSheet('trivet'), 'ATM 6', 'LT-7');
    expect(getWeaponProfile(sheet, findComponent(sheet, 'ATM 6'), STANDARD)).toMatchObject({minRange: 0, ranges: [3, 6, 9], damagePerMissile: 3});
});

test.each([
    // The damage of the left and right punch, then of the left and right kick, at 55 tons.
    ['no damage', brawler, [6, 6, 11, 11]],
    ['both actuators of the left arm', markSlots(brawler, ['LA-1', 'LA-2']), [1, 6, 11, 11]],
    ['the right shoulder', markSlots(brawler, ['RA-0']), [6, null, 11, 11]],
    ['the upper actuator of the left leg', markSlots(brawler, ['LL-1']), [6, 6, 5, 11]],
    ['a hip', markSlots(brawler, ['LL-0']), [6, 6, null, null]],
    ['active triple strength myomer', applySteps(createSampleSheet('brawler', 'myomer:Triple-Strength'), [[setHeat, {heat: 9}]]), [12, 12, 22, 22]],
    ['a 60-ton quad', createSampleSheet('mule'), [12, 12]],
])('getPhysicalAttacks with %s', (description, sheet, expectedValues) => {
    expect(getPhysicalAttacks(sheet, STANDARD).map(({damage}) => damage?.value ?? null)).toEqual(expectedValues);
});

test('fall damage is a tenth of the tonnage, rounded up', () => {
    expect(getFallDamage({tons: 55}).value).toBe(6);
});

test('the right column of the hit location table mirrors the left', () => {
    expect(
        getHitLocationTables('biped', STANDARD)[0]
            .rows.map((row) => row[3])
            .join(' '),
    ).toBe('RT RL RA RA RL RT CT LT LA LL HD');
});

test('each cluster row ascends to its size over eleven rolls', () => {
    for (const [size, ...hitCounts] of getClusterTable().rows) {
        expect([hitCounts.length, hitCounts.at(-1), hitCounts]).toEqual([11, Number(size), [...hitCounts].sort((first, second) => first - second)]);
    }
});
