import {isComponentDisabled} from 'core/rules/condition';
import {getDissipation, getHeatSinks} from 'core/rules/heatSinks';
import {getUnitStatus} from 'core/rules/status';
import {changeSkill, clearPilotHits, renamePilot, resetSheet, setPilotHits, toggleSlot, undoDamage} from 'core/sheet';
import {applySteps, createEquippedSheet, createSampleSheet, destroyLocations, findComponent, markSlots, runTransition} from 'test/fixtures/sheets';

const brawler = createSampleSheet('brawler');
const warden = createSampleSheet('warden');

describe('toggleSlot', () => {
    test('destroys a multi-slot component as a whole', () => {
        expect(findComponent(markSlots(brawler, ['RA-6']), 'AC/10').destroyed).toBe(true);
    });

    test('keeps a component destroyed while another of its slots is hit', () => {
        expect(findComponent(markSlots(brawler, ['RA-6', 'RA-7', 'RA-6']), 'AC/10').destroyed).toBe(true);
    });

    test('restores the sheet when the only hit is unmarked', () => {
        expect(markSlots(brawler, ['LL-0', 'LL-0'])).toEqual(brawler);
    });

    test.each(['LA-11', 'LA-8'])('rejects the empty or roll-again slot %s', (slotId) => {
        expect(runTransition(slotId === 'LA-8' ? warden : brawler, toggleSlot, {slotId}).rejection).toBe('SLOT_NOT_HITTABLE');
    });
});

describe('equipment in lost locations', () => {
    test('a split weapon is disabled with its outer half', () => {
        const sheet = destroyLocations(createSampleSheet('anvil'), ['RA']);
        expect(isComponentDisabled(sheet, findComponent(sheet, 'AC/20'))).toBe(true);
    });

    test('an arm weapon is disabled with its side torso', () => {
        const sheet = destroyLocations(brawler, ['RT']);
        expect(isComponentDisabled(sheet, findComponent(sheet, 'AC/10'))).toBe(true);
    });

    test('taking the damage back leaves marked slots marked', () => {
        const markedSheet = markSlots(brawler, ['LT-0']);
        expect(applySteps(destroyLocations(markedSheet, ['LT']), [[undoDamage, {code: 'LT'}]]).slots).toEqual(markedSheet.slots);
    });
});

describe('heat sinks', () => {
    test('a sink that is marked and lost counts once', () => {
        expect(getHeatSinks(destroyLocations(markSlots(brawler, ['LT-0']), ['LT']))).toEqual({current: 9, max: 10});
    });

    test('a double sink with two hit slots is one sink that dissipates 2', () => {
        expect(getDissipation(markSlots(warden, ['RT-3', 'RT-4'])).value).toBe(22);
    });

    test('a slot of two compact sinks is two sinks', () => {
        expect(getHeatSinks(markSlots(createEquippedSheet('Left Leg', ['2 Compact Heat Sinks']), ['LL-4'])).current).toBe(8);
    });

    test('a prototype double sink adds a term of 1', () => {
        const sheet = createEquippedSheet('Right Torso', Array(3).fill('ISDoubleHeatSinkPrototype'));
        expect(getDissipation(sheet).terms[1]).toEqual({label: 'Prototype double heat sinks', value: 1});
    });

    test('a partial wing adds a term of 3', () => {
        expect(getDissipation(createEquippedSheet('Right Torso', Array(4).fill('ISPartialWing'))).terms[1]).toEqual({label: 'Partial wing', value: 3});
    });
});

test.each([
    [null, brawler],
    [null, markSlots(brawler, ['CT-0', 'CT-1', 'CT-3', 'CT-4'])],
    ['head lost', destroyLocations(brawler, ['HD'])],
    ['center torso lost', destroyLocations(brawler, ['CT'])],
    ['pilot dead', applySteps(brawler, [[setPilotHits, {hits: 6}]])],
    ['engine destroyed', markSlots(brawler, ['CT-0', 'CT-1', 'CT-7'])],
    ['engine destroyed', destroyLocations(warden, ['LT'])],
    [null, destroyLocations(createSampleSheet('trivet'), ['LT'])],
    ['cockpit hit', markSlots(brawler, ['HD-2'])],
])('getUnitStatus gives the cause %s (%#)', (cause, sheet) => {
    expect(getUnitStatus(sheet)).toEqual({isDestroyed: cause !== null, cause});
});

describe('the pilot', () => {
    test.each([
        [2, 1],
        [6, 3],
    ])('at 3 hits, clearing box %i leaves %i', (boxNumber, expectedHits) => {
        expect(
            applySteps(brawler, [
                [setPilotHits, {hits: 3}],
                [clearPilotHits, {boxNumber}],
            ]).pilot.hits,
        ).toBe(expectedHits);
    });

    test.each([
        [9, 8],
        [-9, 0],
    ])('a skill changed by %i stops at %i', (difference, expectedSkill) => {
        expect(applySteps(brawler, [[changeSkill, {skill: 'gunnery', difference}]]).pilot.gunnery).toBe(expectedSkill);
    });

    test('resetSheet keeps the name and skills', () => {
        const sheet = applySteps(brawler, [
            [renamePilot, {name: ' Ace '}],
            [changeSkill, {skill: 'gunnery', difference: -1}],
            [setPilotHits, {hits: 2}],
        ]);
        expect(resetSheet(sheet).pilot).toEqual({name: 'Ace', gunnery: 3, piloting: 5, hits: 0, isUnconscious: false});
    });
});
