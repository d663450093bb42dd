/** Movement with heat and equipment applied on top of damage. */
import {countSlotHits, getComponentsByRole, getWorkingComponents, isLocationLost} from './condition';
import {getHeatEffects} from './heatScale';
import {getLegCodes} from './locations';
import {canRun, getLegDamage, getMovement, getRun, getRunValue} from './movement';
import {adjustTotal, createTerm, sumTerms} from './terms';

const TSM_ACTIVATION_HEAT = 9;
const MAX_LIGHT_WING_TONS = 55;

export function isTsmActive({myomerType, heat}) {
    return myomerType === 'tripleStrength' && heat >= TSM_ACTIVATION_HEAT;
}

export function hasModularArmor(sheet) {
    return getWorkingComponents(sheet, 'modularArmor').length > 0;
}

/** A shield slows its carrier until its arm is lost, however many of its slots are hit. */
function countShields(sheet, role) {
    return getComponentsByRole(sheet, role).filter((shield) => !isLocationLost(sheet, shield.locationCode)).length;
}

export function getPartialWingBonus(sheet) {
    const wings = getComponentsByRole(sheet, 'partialWing');
    const fullBonus = sheet.unit.tons <= MAX_LIGHT_WING_TONS ? 2 : 1;
    return wings.length === 0 ? 0 : Math.max(0, fullBonus - countSlotHits(sheet, wings));
}

function applyModifiers(calculation, modifiers) {
    const modified = modifiers.reduce((total, term) => adjustTotal(total, term.label, total.value + term.value), calculation);
    return adjustTotal(modified, 'Never below 0', Math.max(0, modified.value));
}

function getEffectiveWalk(sheet, walk, damage, rules) {
    const shieldCount = countShields(sheet, 'mediumShield') + countShields(sheet, 'largeShield');
    const hasLegsForTsm = damage.lostLegCount <= (damage.isQuad ? 1 : 0);
    return applyModifiers(walk, [
        createTerm('Shields', -Math.min(shieldCount, Math.max(0, walk.value - rules.minimumWalk))),
        createTerm('Modular armor', hasModularArmor(sheet) ? -1 : 0),
        createTerm('Chain drape', getWorkingComponents(sheet, 'chainDrape').length > 0 ? -1 : 0),
        createTerm('Heat', getHeatEffects(sheet.unit.heat).walkModifier),
        createTerm('Triple strength myomer', isTsmActive(sheet.unit) && hasLegsForTsm ? 2 : 0),
    ]);
}

function getEffectiveJump(sheet, jetJump) {
    const boosterDistance = getWorkingComponents(sheet, 'jumpBooster')[0]?.size ?? 0;
    const jump = boosterDistance > jetJump.value ? sumTerms(createTerm('Jump boosters', boosterDistance)) : jetJump;
    if (jump.value === 0) {
        return jump;
    }
    if (countShields(sheet, 'largeShield') > 0) {
        return adjustTotal(jump, 'Large shield', 0);
    }
    return applyModifiers(jump, [
        createTerm('Partial wing', getPartialWingBonus(sheet)),
        createTerm('Shields', -countShields(sheet, 'mediumShield')),
        createTerm('Modular armor', hasModularArmor(sheet) ? -1 : 0),
    ]);
}

/** Returns the run with each working booster, as `{label, value}`, slowest first. */
function getBoostedRuns(sheet, walk, armorModifier) {
    const hasMasc = getWorkingComponents(sheet, 'masc').length > 0;
    const hasSupercharger = getWorkingComponents(sheet, 'supercharger').length > 0;
    const createBoostedRun = (label, multiplier) => createTerm(label, Math.max(0, getRunValue(walk, multiplier) + armorModifier));
    if (hasMasc && hasSupercharger) {
        return [createBoostedRun('MASC or supercharger', 2), createBoostedRun('MASC and supercharger', 2.5)];
    }
    return hasMasc || hasSupercharger ? [createBoostedRun(hasMasc ? 'MASC' : 'Supercharger', 2)] : [];
}

/** @returns {{walk: Calculation, run: Calculation, jump: Calculation, boostedRuns: Term[]}} */
export function getEffectiveMovement(sheet, rules) {
    const movement = getMovement(sheet, rules);
    const damage = getLegDamage(sheet, rules);
    const walk = getEffectiveWalk(sheet, movement.walk, damage, rules);
    const hasHardenedLegs = getLegCodes(sheet.unit.configuration).some((code) => sheet.locations[code].armorType === 'hardened');
    const isRunPossible = walk.value > 0 && canRun(damage, rules);
    const armorModifier = hasHardenedLegs && isRunPossible ? -1 : 0;
    return {
        walk,
        run: applyModifiers(getRun(walk.value, damage, rules), [createTerm('Hardened armor', armorModifier)]),
        jump: getEffectiveJump(sheet, movement.jump),
        boostedRuns: isRunPossible ? getBoostedRuns(sheet, walk.value, armorModifier) : [],
    };
}
