import {getProjectedHeat} from 'core/rules/turnHeat';
import {getPendingAmmoUses} from 'core/rules/weapons';
import {
    changeAmmoUses,
    changeExtraHeat,
    dissipateHeat,
    endTurn,
    repeatLastFire,
    selectAmmoBin,
    setHeat,
    setMovement,
    setShotCount,
    setWeaponCondition,
    toggleBinEmpty,
    toggleDeclaration,
    toggleMarker,
    toggleMissedLock,
    toggleSlot,
    updateTarget,
    withdrawShot,
} from 'core/sheet';
import {applySteps, createEquippedSheet, createSampleSheet, findComponent, markSlots, runTransition} from 'test/fixtures/sheets';

const brawler = createSampleSheet('brawler');
const warden = createSampleSheet('warden');
const AUTOCANNON = {weaponId: 'RA-3'};
const [FIRST_BIN, SECOND_BIN] = ['RT-2', 'RT-3'];
const declaredBrawler = applySteps(brawler, [[toggleDeclaration, AUTOCANNON]]);
const getGeneratedHeat = (sheet, steps = []) => getProjectedHeat(applySteps(sheet, steps)).generatedHeat;

describe('generated heat', () => {
    test.each([
        [{movementMode: 'stationary'}, 0, 2],
        [{movementMode: 'walk'}, 1, 4],
        [{movementMode: 'run'}, 2, 6],
        [{movementMode: 'jump', jumpDistance: 1}, 3, 6],
        [{movementMode: 'jump'}, 5, 10],
    ])('%j is %i, and %i with an XXL engine', (movement, expectedHeat, expectedXxlHeat) => {
        const sheets = [brawler, createSampleSheet('brawler', 'engine:275 XXL Engine')];
        expect(sheets.map((sheet) => getGeneratedHeat(sheet, [[setMovement, movement]]))).toEqual([expectedHeat, expectedXxlHeat]);
    });

    test('improved jump jets halve the distance', () => {
        const sheet = createEquippedSheet('Left Leg', ['Improved Jump Jet', 'Improved Jump Jet']);
        expect(getGeneratedHeat(sheet, [[setMovement, {movementMode: 'jump', jumpDistance: 7}]])).toBe(4);
    });

    test('an industrial unit runs without heat', () => {
        expect(getGeneratedHeat(createSampleSheet('brawler', 'structure:IS Industrial'), [[setMovement, {movementMode: 'run'}]])).toBe(0);
    });

    test('each hit on a fusion engine adds 5', () => {
        expect(getGeneratedHeat(markSlots(brawler, ['CT-0', 'CT-1']))).toBe(10);
    });

    test('a hit on a combustion engine adds nothing', () => {
        expect(getGeneratedHeat(markSlots(createSampleSheet('brawler', 'engine:275 ICE Engine'), ['CT-0']))).toBe(0);
    });

    test('an engine that is shut down adds nothing', () => {
        expect(getGeneratedHeat(markSlots(brawler, ['CT-0']), [[toggleMarker, {marker: 'isShutDown'}]])).toBe(0);
    });

    test('is incomplete when a declared weapon has no statistics', () => {
        const sheet = createEquippedSheet('Left Leg', ['Arc Thrower'], 'Weapons:1', 'Arc Thrower, Left Leg', '');
        expect(getProjectedHeat(applySteps(sheet, [[toggleDeclaration, {weaponId: 'LL-4'}]])).isComplete).toBe(false);
    });
});

describe('endTurn', () => {
    test('clamps heat once, after dissipation', () => {
        expect(applySteps(brawler, [[setHeat, {heat: 28}], [changeExtraHeat, {difference: 9}], [endTurn]]).unit.heat).toBe(27);
    });

    test('clears the declarations, movement, target and other heat, and advances the turn', () => {
        const steps = [[setMovement, {movementMode: 'run'}], [updateTarget, {targetDistance: 4}], [changeExtraHeat, {difference: 2}], [endTurn]];
        const sheet = applySteps(declaredBrawler, steps);
        expect([sheet.unit, sheet.weaponStates['RA-3'].declared]).toEqual([{...brawler.unit, turn: 2, phase: 2}, false]);
    });

    test('adds to the uses counted by hand', () => {
        expect(applySteps(declaredBrawler, [[changeAmmoUses, {binId: FIRST_BIN, difference: 1}], [endTurn]]).ammoStates[FIRST_BIN].timesUsed).toBe(2);
    });

    test('spends a one-shot weapon', () => {
        const sheet = applySteps(createEquippedSheet('Left Leg', ['ISRocketLauncher10']), [[toggleDeclaration, {weaponId: 'LL-4'}], [endTurn]]);
        expect(sheet.weaponStates['LL-4'].condition).toBe('spent');
    });
});

describe('a declared weapon that stops working', () => {
    const sheet = markSlots(declaredBrawler, ['RA-5']);

    test('loses its declaration', () => {
        expect(sheet.weaponStates['RA-3'].declared).toBe(false);
    });

    test('cannot be declared again', () => {
        expect(runTransition(sheet, toggleDeclaration, AUTOCANNON).rejection).toBe('WEAPON_UNAVAILABLE');
    });

    test('still counts its heat and ammunition', () => {
        expect([getGeneratedHeat(sheet), getPendingAmmoUses(sheet)]).toEqual([3, {[FIRST_BIN]: 1}]);
    });

    test('counts nothing once its shot is withdrawn', () => {
        expect(getGeneratedHeat(sheet, [[withdrawShot, AUTOCANNON]])).toBe(0);
    });

    test('counts once when it is restored and declared again', () => {
        expect(
            getGeneratedHeat(sheet, [
                [toggleSlot, {slotId: 'RA-5'}],
                [toggleDeclaration, AUTOCANNON],
            ]),
        ).toBe(3);
    });

    test('still counts when it jams', () => {
        expect(getGeneratedHeat(declaredBrawler, [[setWeaponCondition, {...AUTOCANNON, condition: 'jammed'}]])).toBe(3);
    });
});

describe('ammunition', () => {
    test('a weapon remembers its bin across turns', () => {
        expect(getPendingAmmoUses(applySteps(declaredBrawler, [[selectAmmoBin, {...AUTOCANNON, binId: SECOND_BIN}], [endTurn], [repeatLastFire]]))).toEqual({
            [SECOND_BIN]: 1,
        });
    });

    test('an empty bin is skipped', () => {
        expect(getPendingAmmoUses(applySteps(declaredBrawler, [[toggleBinEmpty, {binId: FIRST_BIN}]]))).toEqual({[SECOND_BIN]: 1});
    });

    test('a bin destroyed after the declaration still supplies the shot', () => {
        expect(getPendingAmmoUses(markSlots(declaredBrawler, [FIRST_BIN]))).toEqual({[FIRST_BIN]: 1});
    });

    test('a bin destroyed before the declaration is skipped', () => {
        expect(getPendingAmmoUses(applySteps(markSlots(declaredBrawler, [FIRST_BIN]), [[endTurn], [repeatLastFire]]))).toEqual({[SECOND_BIN]: 1});
    });

    test('a counter stops at 0', () => {
        expect(applySteps(brawler, [[changeAmmoUses, {binId: FIRST_BIN, difference: -1}]]).ammoStates[FIRST_BIN].timesUsed).toBe(0);
    });

    test('a rapid-fire weapon spends heat and ammunition for each shot', () => {
        const weapon = {weaponId: findComponent(warden, 'Ultra AC/5').id};
        const sheet = applySteps(warden, [
            [toggleDeclaration, weapon],
            [setShotCount, {...weapon, shotCount: 2}],
        ]);
        expect([getGeneratedHeat(sheet), getPendingAmmoUses(sheet)]).toEqual([2, {'LT-5': 2}]);
    });

    test('a Streak that misses spends neither', () => {
        const weapon = {weaponId: findComponent(warden, 'Streak SRM 2').id};
        const sheet = applySteps(warden, [
            [toggleDeclaration, weapon],
            [toggleMissedLock, weapon],
        ]);
        expect([getGeneratedHeat(sheet), getPendingAmmoUses(sheet)]).toEqual([0, {'LT-4': 0}]);
    });
});

test('repeatLastFire leaves out a weapon destroyed since', () => {
    const sheet = applySteps(declaredBrawler, [[toggleDeclaration, {weaponId: 'LA-4'}], [endTurn], [toggleSlot, {slotId: 'RA-3'}], [repeatLastFire]]);
    expect([sheet.weaponStates['LA-4'].declared, sheet.weaponStates['RA-3'].declared]).toEqual([true, false]);
});

test.each([
    [25, 15],
    [4, 0],
])('dissipateHeat lowers heat %i to %i with ten single sinks', (heat, expectedHeat) => {
    expect(applySteps(brawler, [[setHeat, {heat}], [dissipateHeat]]).unit.heat).toBe(expectedHeat);
});
