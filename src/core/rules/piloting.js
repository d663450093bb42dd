import {getDestroyedLegActuators, getLostLegCodes, hasWorkingComponent, isHip} from './condition';
import {hasModularArmor} from './effectiveMovement';
import {getLegCodes} from './locations';
import {getGyroClass, getSystems} from './status';
import {createTerm, sumTerms} from './terms';

/** Indexed by pilot hits minus 1. */
export const CONSCIOUSNESS_TARGETS = [3, 5, 7, 10, 11];
const STABILITY_TERMS = {biped: createTerm('Two legs', 0), quad: createTerm('Four legs', -2), tripod: createTerm('Three legs', -1)};
const TORSO_COCKPIT_SENSOR_MODIFIER = 4;

/** Returns the destroyed leg actuators that add a piloting modifier. Each also forces a roll when it is hit. */
export function getUnbalancingActuators(sheet, rules, doesHipMask = false) {
    const actuators = getDestroyedLegActuators(sheet, doesHipMask);
    const freeHips = sheet.unit.configuration === 'quad' ? actuators.filter(isHip).slice(0, rules.freeQuadHipCount) : [];
    return actuators.filter((actuator) => rules.legActuatorModifiers[actuator.actuatorType] !== 0 && !freeHips.includes(actuator));
}

function getLegTerms(sheet, rules) {
    const {configuration} = sheet.unit;
    const lostLegCount = getLostLegCodes(sheet).length;
    const hasEnhancedLegs = getLegCodes(configuration).every((code) => hasWorkingComponent(sheet, 'actuatorEnhancement', code));
    const lostLegModifier = configuration === 'quad' ? rules.quadLostLegModifiers[lostLegCount] : lostLegCount * rules.lostLegModifier;
    return [
        lostLegCount === 0 ? STABILITY_TERMS[configuration] : createTerm('Lost legs', lostLegModifier),
        ...getUnbalancingActuators(sheet, rules, rules.doesHipMaskPilotingModifiers).map((actuator) =>
            createTerm(actuator.name, rules.legActuatorModifiers[actuator.actuatorType]),
        ),
        createTerm('Actuator enhancement', hasEnhancedLegs ? -2 : 0),
    ];
}

/** @returns {Calculation} The target of a piloting roll, including `eventTerms` for the event that forces it. */
export function getPilotingTarget(sheet, rules, eventTerms = []) {
    const {unit, pilot} = sheet;
    const {gyro, sensors} = getSystems(sheet, rules);
    const isTorsoMounted = unit.cockpitType === 'torsoMounted';
    return sumTerms(createTerm('Piloting', pilot.piloting), [
        ...getLegTerms(sheet, rules),
        createTerm('Gyro', rules.gyroModifiers[getGyroClass(unit)][gyro.hitCount]),
        createTerm('Small cockpit', unit.cockpitType === 'small' ? 1 : 0),
        createTerm('Torso cockpit', isTorsoMounted ? 1 : 0),
        createTerm('Sensors', isTorsoMounted && sensors.hitCount >= 2 ? TORSO_COCKPIT_SENSOR_MODIFIER : 0),
        createTerm('Hardened armor', Object.values(sheet.locations).some((location) => location.armorType === 'hardened') ? 1 : 0),
        createTerm('Modular armor', hasModularArmor(sheet) ? 1 : 0),
        createTerm('Industrial myomer', unit.myomerType === 'industrialTripleStrength' ? 1 : 0),
        ...eventTerms,
    ]);
}

/** Returns whether the unit's damage forces a piloting roll after it moves in `movementMode`. */
export function isMovementRollRequired(sheet, movementMode, rules) {
    const {gyro} = getSystems(sheet, rules);
    const isQuad = sheet.unit.configuration === 'quad';
    const hasLegLoss = getLostLegCodes(sheet).length >= (isQuad ? 2 : 1);
    if (movementMode === 'run') {
        return (
            gyro.hitCount >= rules.firstGyroHitWithRoll[getGyroClass(sheet.unit)] ||
            getUnbalancingActuators(sheet, rules).some(isHip) ||
            (rules.doesLostLegForceRunRoll && hasLegLoss)
        );
    }
    return movementMode === 'jump' && (gyro.hitCount > 0 || hasLegLoss || getDestroyedLegActuators(sheet).length > 0);
}
