import fc from 'fast-check';
import {isLocationLost} from 'core/rules/condition';
import {getPhaseDamage} from 'core/rules/phaseDamage';
import {sumValues} from 'core/rules/terms';
import {applyDamage, blowOffLocation, isBlownOff, redirectHitToRear, sendDamageInward, startPhase, undoDamage} from 'core/sheet';
import {applySteps, createSampleSheet, destroyLocations, getPoints, runTransition} from 'test/fixtures/sheets';

// Arms have 12 armor and 9 structure, side torsos 15 (5 rear) and 13, the center torso 20 (6 rear) and 18.
const brawler = createSampleSheet('brawler');
const hitLocation = (sheet, code, amount) => runTransition(sheet, applyDamage, {code, amount});

describe('applyDamage', () => {
    test('lowers armor before structure', () => {
        expect(getPoints(hitLocation(brawler, 'LA', 13).sheet, 'LA')).toEqual([0, 8]);
    });

    test('transfers the overflow of a destroyed arm to the side torso', () => {
        expect(getPoints(hitLocation(brawler, 'LA', 27).sheet, 'LT')).toEqual([9, 13]);
    });

    test('describes where the hit went', () => {
        expect(hitLocation(brawler, 'LA', 27).description).toBe('Left arm destroyed, 6 to left torso');
    });

    test('damages the torso structure behind a rear face', () => {
        const {sheet} = hitLocation(brawler, 'CTR', 8);
        expect([getPoints(sheet, 'CTR'), getPoints(sheet, 'CT')]).toEqual([
            [0, 0],
            [20, 16],
        ]);
    });

    test('transfers a rear hit into rear armor', () => {
        expect(getPoints(hitLocation(brawler, 'LTR', 20).sheet, 'CTR')).toEqual([4, 0]);
    });

    test('skips a lost torso when a leg overflows', () => {
        expect(getPoints(hitLocation(destroyLocations(brawler, ['LT']), 'LL', 32).sheet, 'CT')).toEqual([17, 18]);
    });

    test('transfers the center leg of a tripod to the center torso', () => {
        expect(getPoints(hitLocation(createSampleSheet('trivet'), 'CL', 41).sheet, 'CT')).toEqual([28, 21]);
    });

    test('transfers nothing from the head', () => {
        expect(getPoints(hitLocation(brawler, 'HD', 50).sheet, 'CT')).toEqual([20, 18]);
    });

    test.each(['LT', 'LTR', 'LA'])('rejects a hit on %s once the left torso is destroyed', (code) => {
        expect(hitLocation(destroyLocations(brawler, ['LT']), code, 1)).toEqual({rejection: 'LOCATION_DESTROYED'});
    });

    test('keeps the identity of unchanged rows', () => {
        expect(hitLocation(brawler, 'LA', 1).sheet.locations.RA).toBe(brawler.locations.RA);
    });

    test.each([
        ['LA', 27, true],
        ['LA', 21, false],
        ['LT', 40, false],
    ])('for %s and amount %i, canRedirectToRear is %s', (code, amount, expectedValue) => {
        expect(hitLocation(brawler, code, amount).canRedirectToRear).toBe(expectedValue);
    });

    test('loses no point and counts none twice on standard armor', () => {
        const faceCodes = Object.keys(brawler.locations);
        const sumPoints = (sheet) => sumValues(faceCodes, (code) => sheet.locations[code].armorLeft + sheet.locations[code].structureLeft);
        const hitArbitrary = fc.record({code: fc.constantFrom(...faceCodes), amount: fc.integer({min: 1, max: 45})});
        fc.assert(
            fc.property(fc.array(hitArbitrary, {maxLength: 25, size: 'max'}), (hits) => {
                let sheet = brawler;
                for (const hit of hits) {
                    const nextSheet = runTransition(sheet, isLocationLost(sheet, hit.code) ? sendDamageInward : applyDamage, hit).sheet;
                    if (nextSheet.locations.CT.destroyed || nextSheet.locations.HD.destroyed) {
                        expect(sumPoints(sheet) - sumPoints(nextSheet)).toBeLessThanOrEqual(hit.amount);
                        return;
                    }
                    expect(sumPoints(sheet) - sumPoints(nextSheet)).toBe(hit.amount);
                    sheet = nextSheet;
                }
            }),
            {seed: 4, numRuns: 200},
        );
    });
});

describe('transfer on request', () => {
    test('sendDamageInward applies a hit on a destroyed arm to its torso', () => {
        expect(getPoints(runTransition(destroyLocations(brawler, ['LA']), sendDamageInward, {code: 'LA', amount: 4}).sheet, 'LT')).toEqual([11, 13]);
    });

    test('redirectHitToRear moves the overflow from front to rear armor', () => {
        const {sheet: hitSheet, hitId} = hitLocation(brawler, 'LA', 24);
        const {sheet} = runTransition(hitSheet, redirectHitToRear, {hitId, code: 'LA', amount: 24});
        expect([getPoints(sheet, 'LT'), getPoints(sheet, 'LTR')]).toEqual([
            [15, 13],
            [2, 0],
        ]);
    });

    test('redirectHitToRear rejects a hit that is not the newest', () => {
        const {sheet, hitId} = hitLocation(brawler, 'LA', 24);
        expect(runTransition(hitLocation(sheet, 'CT', 1).sheet, redirectHitToRear, {hitId, code: 'LA', amount: 24}).rejection).toBe('HIT_SUPERSEDED');
    });
});

describe('undoDamage', () => {
    test('takes back both layers of the newest hit only', () => {
        const sheet = applySteps(brawler, [
            [applyDamage, {code: 'LA', amount: 10}],
            [applyDamage, {code: 'LA', amount: 5}],
            [undoDamage, {code: 'LA'}],
        ]);
        expect(getPoints(sheet, 'LA')).toEqual([2, 9]);
    });

    test('leaves transferred damage and says so', () => {
        const {sheet, description} = runTransition(hitLocation(brawler, 'LA', 27).sheet, undoDamage, {code: 'LA'});
        expect([getPoints(sheet, 'LT'), description]).toEqual([[9, 13], '21 back to left arm; 6 of that hit stays elsewhere']);
    });

    test('rejects an undamaged location', () => {
        expect(runTransition(brawler, undoDamage, {code: 'CT'}).rejection).toBe('ALREADY_AT_MAXIMUM');
    });

    test('rejects a front face whose structure was damaged from the rear', () => {
        expect(runTransition(hitLocation(brawler, 'CTR', 8).sheet, undoDamage, {code: 'CT'}).rejection).toBe('DAMAGED_FROM_ELSEWHERE');
    });
});

describe('blowOffLocation', () => {
    const {sheet} = runTransition(brawler, blowOffLocation, {code: 'LA'});

    test('destroys the limb without transfer', () => {
        expect([isBlownOff(sheet, 'LA'), getPoints(sheet, 'LT')]).toEqual([true, [15, 13]]);
    });

    test('is taken back by undoDamage', () => {
        expect(runTransition(sheet, undoDamage, {code: 'LA'}).sheet).toEqual(brawler);
    });

    test('adds nothing to the damage of the phase', () => {
        expect(getPhaseDamage(sheet)).toBe(0);
    });
});

describe('special layers', () => {
    test.each([
        ['armor:Hardened(Inner Sphere)', [24, 9]],
        ['structure:IS Reinforced', [12, 18]],
        ['structure:IS Composite', [12, 5]],
    ])('%s gives an arm the capacities %j', (line, expectedPoints) => {
        expect(getPoints(createSampleSheet('brawler', line), 'LA')).toEqual(expectedPoints);
    });

    test('hardened armor counts only whole points toward the phase', () => {
        expect(getPhaseDamage(hitLocation(createSampleSheet('anvil'), 'CT', 15).sheet)).toBe(7);
    });

    test('a half point of hardened armor from an earlier phase counts when it is completed', () => {
        const hitStep = [applyDamage, {code: 'CT', amount: 1}];
        expect(getPhaseDamage(applySteps(createSampleSheet('anvil'), [hitStep, [startPhase], hitStep]))).toBe(1);
    });
});
