import {getDueRolls} from 'core/rules/dueRolls';
import {getHeatEffects} from 'core/rules/heatScale';
import {getPilotingTarget} from 'core/rules/piloting';
import {
    acceptPilotHits,
    applyDamage,
    applyExplosion,
    changeExtraHeat,
    endTurn,
    setMovement,
    setPilotHits,
    startPhase,
    toggleMarker,
    toggleSlot,
    undoDamage,
} from 'core/sheet';
import {applySteps, CORE_2026, createSampleSheet, destroyLocations, markSlots, STANDARD} from 'test/fixtures/sheets';

const brawler = createSampleSheet('brawler');
const hitStep = (code, amount) => [applyDamage, {code, amount}];
const markStep = (slotId) => [toggleSlot, {slotId}];
const markerStep = (marker) => [toggleMarker, {marker}];
// Ten single sinks take 10 off.
const endTurnSteps = (heat) => [[changeExtraHeat, {difference: heat + 10}], [endTurn]];

function listRolls(steps, rules = STANDARD, sheet = brawler) {
    return getDueRolls(applySteps(sheet, steps, rules), rules).map(({title, target, reason}) => `${title}${target ? ` ${target.value}+` : ''}: ${reason}`);
}

test.each([
    ['armor damage', [hitStep('CT', 10)], []],
    ['structure damage', [hitStep('LA', 13)], ['Critical 8+: Left Arm']],
    ['two hits on structure', [hitStep('LA', 13), hitStep('LA', 2)], ['Critical 8+: Left Arm', 'Critical 8+: Left Arm']],
    ['single points on structure', [hitStep('LA', 12), hitStep('LA', 1), hitStep('LA', 1)], ['Critical 8+: Left Arm']],
    ['a hit that is taken back', [hitStep('CT', 25), [undoDamage, {code: 'CT'}]], []],
    ['a destroyed location without explosives', [hitStep('LA', 12), [startPhase], hitStep('LA', 9)], []],
    ['a destroyed location with ammunition', [hitStep('RT', 15), [startPhase], hitStep('RT', 13)], ['Critical 8+: Right Torso']],
    ['19 damage', [hitStep('CT', 10), hitStep('LT', 9)], []],
    ['20 damage', [hitStep('CT', 10), hitStep('LT', 10), hitStep('RT', 1)], ['Piloting 6+: 20 or more damage']],
    ['20 damage over two phases', [hitStep('CT', 10), [startPhase], hitStep('LT', 10)], []],
    ['a head hit', [hitStep('HD', 2)], ['1 pilot hit: Head hit']],
    ['a head hit that is marked on the pilot', [hitStep('HD', 2), [acceptPilotHits, {rollId: 'head-1'}]], ['Consciousness 3+: Pilot hit 1']],
    ['an explosion', [[applyExplosion, {code: 'RT', amount: 5}]], ['2 pilot hits: Explosion', 'Critical 8+: Right Torso']],
    ['two pilot hits', [[setPilotHits, {hits: 2}]], ['Consciousness 5+: Pilot hit 2', 'Consciousness 3+: Pilot hit 1']],
    ['a gyro hit', [markStep('CT-3')], ['Piloting 8+: Gyro hit']],
    ['a destroyed gyro', [markStep('CT-3'), markStep('CT-4')], ['Falls: Gyro destroyed']],
    ['a foot hit', [markStep('LL-3')], ['Piloting 6+: Foot Actuator hit']],
    ['a foot hit, a fall and standing up', [markStep('LL-3'), markerStep('isProne'), markerStep('isProne')], []],
    ['a run on a destroyed hip', [markStep('LL-0'), [endTurn], [setMovement, {movementMode: 'run'}]], ['Piloting 7+: Ran with damage']],
    ['a walk on a destroyed hip', [markStep('LL-0'), [endTurn], [setMovement, {movementMode: 'walk'}]], []],
    ['a shutdown', [markerStep('isShutDown')], ['Piloting 8+: Shut down']],
    ['heat 13', endTurnSteps(13), []],
    ['heat 19', endTurnSteps(19), ['Avoid shutdown 6+: Heat 19', 'Avoid ammo explosion 4+: Heat 19']],
    ['heat 30', endTurnSteps(30), ['Shuts down: Heat 30', 'Avoid ammo explosion 8+: Heat 30']],
    ['heat 14 while shut down', [markerStep('isShutDown'), ...endTurnSteps(14)], ['Restart 4+: Heat 14']],
    ['heat 5 while shut down', [markerStep('isShutDown'), ...endTurnSteps(5)], ['Restarts: Heat 5']],
    ['heat 15 without life support', [markStep('HD-0'), ...endTurnSteps(15)], ['Avoid shutdown 4+: Heat 15', '1 pilot hit: Life support, heat 15']],
    ['an unconscious pilot', [[setPilotHits, {hits: 3}], markerStep('isUnconscious'), [endTurn]], ['Wake up 7+: 3 pilot hits']],
    ['a destroyed unit', [hitStep('LA', 13), markStep('HD-2')], []],
])('the rolls due after %s', (description, steps, expectedRolls) => {
    expect(listRolls(steps)).toEqual(expectedRolls);
});

test.each([
    ['a foot hit', [markStep('LL-3')], []],
    ['two actuators of one leg', [markStep('LL-1'), markStep('LL-2')], ['Piloting 7+: Lower Leg Actuator hit']],
    ['two pilot hits', [[setPilotHits, {hits: 2}]], ['Consciousness 5+: Pilot hit 2']],
    ['heat 10 without life support', [markStep('HD-0'), ...endTurnSteps(10)], ['1 pilot hit: Life support, heat 10']],
])('the rolls due under Core 2026 after %s', (description, steps, expectedRolls) => {
    expect(listRolls(steps, CORE_2026)).toEqual(expectedRolls);
});

test('reinforced structure raises the target of a critical check', () => {
    expect(listRolls([hitStep('LA', 13)], STANDARD, createSampleSheet('brawler', 'structure:IS Reinforced'))).toEqual(['Critical 9+: Left Arm']);
});

test('a unit without explosive ammunition makes no explosion roll', () => {
    expect(listRolls(endTurnSteps(19), STANDARD, markSlots(brawler, ['LT-5', 'RT-2', 'RT-3']))).toEqual(['Avoid shutdown 6+: Heat 19']);
});

test.each([
    // description, sheet, then the target under Total Warfare and Core 2026
    ['no damage', brawler, 5, 5],
    ['a hip and the upper actuator of its leg', markSlots(brawler, ['LL-0', 'LL-1']), 7, 7],
    ['a gyro hit', markSlots(brawler, ['CT-3']), 8, 7],
    ['two hits on a heavy-duty gyro', markSlots(createSampleSheet('brawler', 'gyro:Heavy Duty Gyro'), ['CT-3', 'CT-4']), 8, 7],
    ['a lost leg', destroyLocations(brawler, ['LL']), 10, 9],
    ['an intact quad', createSampleSheet('mule'), 3, 3],
    ['a quad with one lost leg', destroyLocations(createSampleSheet('mule'), ['LL']), 5, 6],
    ['an intact tripod', createSampleSheet('trivet'), 4, 4],
    ['hardened armor', createSampleSheet('anvil'), 6, 6],
    ['a small cockpit', createSampleSheet('brawler', 'cockpit:Small Cockpit'), 6, 6],
])('getPilotingTarget with %s', (description, sheet, ...expectedValues) => {
    expect([STANDARD, CORE_2026].map((rules) => getPilotingTarget(sheet, rules).value)).toEqual(expectedValues);
});

test.each([
    [4, [0, 0, 0, 0]],
    [8, [-1, 1, 0, 0]],
    [23, [-4, 3, 8, 6]],
    [30, [-5, 4, Infinity, 8]],
])('at heat %i only the highest threshold of each effect applies', (heat, [walkModifier, toHitModifier, shutdownTarget, explosionTarget]) => {
    expect(getHeatEffects(heat)).toEqual({walkModifier, toHitModifier, shutdownTarget, explosionTarget});
});
