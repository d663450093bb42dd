import {getEquipment} from 'core/equipment';
import {
    getComponentLocations,
    getComponentsByRole,
    getDestroyedLegActuators,
    getLostLegCodes,
    getWorkingComponents,
    hasWorkingComponent,
    isHip,
} from './condition';
import {getHeatEffects} from './heatScale';
import {isLeg} from './locations';
import {getSystems} from './status';
import {createTerm, sumTerms} from './terms';
import {MOVEMENT_MODES} from './turnHeat';
import {getWeaponBin, getWeaponProfile} from './weapons';

/** A band's modifier is its index. */
export const TARGET_MOVEMENT_BANDS = [
    {minimum: 0, label: '0–2'},
    {minimum: 3, label: '3–4'},
    {minimum: 5, label: '5–6'},
    {minimum: 7, label: '7–9'},
    {minimum: 10, label: '10–17'},
    {minimum: 18, label: '18–24'},
    {minimum: 25, label: '25+'},
];
const RANGE_TERMS = [createTerm('Short range', 0), createTerm('Medium range', 2), createTerm('Long range', 4)];
const MODIFIER_PER_SENSOR_HIT = 2;
const SHOULDER_MODIFIER = 4;

export function getTargetMovementModifier(hexesMoved) {
    return TARGET_MOVEMENT_BANDS.findLastIndex((band) => hexesMoved >= band.minimum);
}

/** Returns 0, 1 or 2 for short, medium or long range, and −1 beyond it. */
export function getRangeIndex(profile, distance) {
    return profile.ranges.findIndex((range) => distance <= range);
}

/** Resolves a catalog figure that is either one number or one number for each range. */
export function getValueAtRange(figure, rangeIndex) {
    return Array.isArray(figure) ? figure[rangeIndex] : figure;
}

function getArmTerms(sheet, weapon, rules) {
    const armCode = getComponentLocations(sheet, weapon).find((code) => code === 'LA' || code === 'RA');
    const isDestroyed = (role) => getComponentsByRole(sheet, role).some((actuator) => actuator.locationCode === armCode && actuator.destroyed);
    const isEnhanced =
        weapon.locationCode === armCode && !isLeg(armCode, sheet.unit.configuration) && hasWorkingComponent(sheet, 'actuatorEnhancement', armCode);
    const damageTerms = isDestroyed('shoulder')
        ? [createTerm('Shoulder hit', SHOULDER_MODIFIER)]
        : [createTerm('Upper arm hit', isDestroyed('upperArm') ? 1 : 0), createTerm('Lower arm hit', isDestroyed('lowerArm') ? rules.lowerArmModifier : 0)];
    return [...damageTerms, createTerm('Actuator enhancement', isEnhanced ? -1 : 0)];
}

function getProneModifier(sheet) {
    if (!sheet.unit.isProne) {
        return 0;
    }
    const hasIntactLegs = getLostLegCodes(sheet).length === 0 && !getDestroyedLegActuators(sheet).some(isHip);
    return hasIntactLegs ? {biped: 2, tripod: 1, quad: 0}[sheet.unit.configuration] : 2;
}

function getFireControlTerms(sheet, weapon, profile, rules) {
    const hasTargetingComputer = profile.isTargetingComputerAided && getWorkingComponents(sheet, 'targetingComputer').length > 0;
    const hasApollo = profile.role === 'mrm' && hasWorkingComponent(sheet, 'apollo', weapon.locationCode);
    const hasArtemisV = getEquipment(getWeaponBin(sheet, weapon)?.catalogId)?.isArtemisVCapable && hasWorkingComponent(sheet, 'artemisV', weapon.locationCode);
    return [
        createTerm('Targeting computer', hasTargetingComputer ? -1 : 0),
        createTerm('Apollo', hasApollo ? rules.apolloModifier : 0),
        createTerm('Artemis V', hasArtemisV ? -1 : 0),
    ];
}

/** Returns the to-hit number of `weapon` against the unit's target as a Calculation, or `{unavailableReason}` with the reason why there is none. */
export function getToHit(sheet, weapon, rules) {
    const {unit, pilot} = sheet;
    const profile = getWeaponProfile(sheet, weapon, rules);
    if (!profile?.ranges || profile.toHitModifier === null) {
        return {unavailableReason: 'No to-hit number is known for this weapon'};
    }
    const {sensors} = getSystems(sheet, rules);
    if (sensors.hitCount === sensors.hitLimit) {
        return {unavailableReason: 'Sensors destroyed'};
    }
    const rangeIndex = getRangeIndex(profile, unit.targetDistance);
    if (rangeIndex === -1) {
        return {unavailableReason: 'Out of range'};
    }
    const movementMode = MOVEMENT_MODES[unit.movementMode];
    return sumTerms(createTerm('Gunnery', pilot.gunnery), [
        createTerm(movementMode.label, movementMode.toHitModifier),
        createTerm('Prone', getProneModifier(sheet)),
        createTerm('Target movement', getTargetMovementModifier(unit.targetHexesMoved)),
        createTerm('Target jumped', unit.isTargetJumping ? 1 : 0),
        RANGE_TERMS[rangeIndex],
        createTerm('Minimum range', Math.max(0, profile.minRange - unit.targetDistance + 1)),
        createTerm('Heat', getHeatEffects(unit.heat).toHitModifier),
        createTerm('Sensor hits', sensors.hitCount * MODIFIER_PER_SENSOR_HIT),
        ...getArmTerms(sheet, weapon, rules),
        createTerm('Weapon and ammunition', getValueAtRange(profile.toHitModifier, rangeIndex)),
        ...getFireControlTerms(sheet, weapon, profile, rules),
        createTerm('Other', unit.targetModifier),
    ]);
}
