import {getEffectiveMovement} from 'core/rules/effectiveMovement';
import {getMovement} from 'core/rules/movement';
import {setHeat} from 'core/sheet';
import {applySteps, CORE_2026, createEquippedSheet, createSampleSheet, destroyLocations, markSlots, STANDARD, TOTAL_WARFARE} from 'test/fixtures/sheets';

const biped = createSampleSheet('brawler');
const quad = createSampleSheet('mule', 'walk mp:6');
const formatMovement = ({walk, run}) => `${walk.value}/${run.value}`;
const withHeat = (sheet, heat) => applySteps(sheet, [[setHeat, {heat}]]);

test.each([
    // description, sheet, then walk/run under Standard, Total Warfare and Core 2026
    ['no damage', biped, '5/8', '5/8', '5/8'],
    ['a foot', markSlots(biped, ['LL-3']), '4/6', '4/6', '4/6'],
    ['an arm actuator', markSlots(biped, ['LA-1']), '5/8', '5/8', '5/8'],
    ['a hip', markSlots(biped, ['LL-0']), '2/3', '3/5', '4/6'],
    ['a hip and the foot of the same leg', markSlots(biped, ['LL-0', 'LL-3']), '2/3', '3/5', '3/5'],
    ['a hip and the foot of the other leg', markSlots(biped, ['LL-0', 'RL-3']), '2/3', '2/3', '3/5'],
    ['both hips', markSlots(biped, ['LL-0', 'RL-0']), '1/2', '0/0', '3/5'],
    ['six actuators', markSlots(biped, ['LL-1', 'LL-2', 'LL-3', 'RL-1', 'RL-2', 'RL-3']), '0/0', '0/0', '1/2'],
    ['a lost leg with a marked hip', destroyLocations(markSlots(biped, ['LL-0']), ['LL']), '1/2', '1/1', '1/2'],
    ['two lost legs', destroyLocations(biped, ['LL', 'RL']), '0/0', '0/0', '0/0'],
    ['a quad hip', markSlots(quad, ['LA-0']), '3/5', '3/5', '6/9'],
    ['a lost quad leg', destroyLocations(quad, ['LA']), '5/8', '5/8', '5/8'],
    ['a quad leg lost with its torso', destroyLocations(quad, ['LT']), '5/8', '5/8', '5/8'],
    ['two lost quad legs', destroyLocations(quad, ['LA', 'LL']), '4/6', '1/1', '4/6'],
    ['three lost quad legs', destroyLocations(quad, ['LA', 'LL', 'RL']), '1/2', '0/0', '1/2'],
    ['a lost tripod leg', destroyLocations(createSampleSheet('trivet'), ['CL']), '1/2', '1/1', '1/2'],
])('getMovement with %s', (description, sheet, ...expectedValues) => {
    expect([STANDARD, TOTAL_WARFARE, CORE_2026].map((rules) => formatMovement(getMovement(sheet, rules)))).toEqual(expectedValues);
});

test('a jump jet that is marked and lost counts once', () => {
    expect(getMovement(destroyLocations(markSlots(biped, ['LT-1']), ['LT']), STANDARD).jump.value).toBe(3);
});

test('getMovement ignores heat', () => {
    expect(formatMovement(getMovement(withHeat(biped, 20), STANDARD))).toBe('5/8');
});

describe('getEffectiveMovement', () => {
    const tsmBiped = createSampleSheet('brawler', 'myomer:Triple-Strength');

    test.each([
        ['heat 10', withHeat(biped, 10), '3/5'],
        ['heat that exceeds walk', withHeat(markSlots(biped, ['LL-0']), 25), '0/0'],
        ['triple strength myomer at heat 8', withHeat(tsmBiped, 8), '4/6'],
        ['triple strength myomer at heat 9', withHeat(tsmBiped, 9), '6/9'],
        ['hardened armor', createSampleSheet('brawler', 'armor:Hardened'), '5/7'],
        ['modular armor', createEquippedSheet('Right Torso', ['ISModularArmor']), '4/6'],
        ['a medium shield', createEquippedSheet('Left Arm', Array(5).fill('ISMediumShield')), '4/6'],
    ])('gives walk and run with %s', (description, sheet, expectedValue) => {
        expect(formatMovement(getEffectiveMovement(sheet, STANDARD))).toBe(expectedValue);
    });

    test.each([
        ['a partial wing', createEquippedSheet('Right Torso', Array(4).fill('ISPartialWing')), 7],
        ['a partial wing with one hit', markSlots(createEquippedSheet('Right Torso', Array(4).fill('ISPartialWing')), ['RT-4']), 6],
        ['a large shield', createEquippedSheet('Left Arm', Array(7).fill('ISLargeShield')), 0],
    ])('gives jump with %s', (description, sheet, expectedValue) => {
        expect(getEffectiveMovement(sheet, STANDARD).jump.value).toBe(expectedValue);
    });

    test('doubles walk with MASC', () => {
        expect(getEffectiveMovement(createSampleSheet('warden'), STANDARD).boostedRuns).toEqual([{label: 'MASC', value: 8}]);
    });

    test('gives 2.5 times walk, rounded up, with MASC and a supercharger', () => {
        expect(getEffectiveMovement(createEquippedSheet('Right Torso', ['ISMASC', 'Supercharger']), STANDARD).boostedRuns.at(-1).value).toBe(13);
    });

    test('gives no boost with destroyed MASC', () => {
        expect(getEffectiveMovement(markSlots(createSampleSheet('warden'), ['RT-6']), STANDARD).boostedRuns).toEqual([]);
    });
});
