/** Adds and removes the stored reminders of rolls that are due. */
import {getComponentsByKind, getLostLegCodes, isComponentDisabled} from 'core/rules/condition';
import {isExplosive} from 'core/rules/explosives';
import {getHeatEffects} from 'core/rules/heatScale';
import {formatCount, getLocationName} from 'core/rules/names';
import {getPhaseDamage, PHASE_DAMAGE_THRESHOLD} from 'core/rules/phaseDamage';
import {CONSCIOUSNESS_TARGETS, getUnbalancingActuators} from 'core/rules/piloting';
import {getGyroClass, getSystems} from 'core/rules/status';
import {deleteRows, getNextNumber, putRow} from './rows';

/** Adds `roll` unless one with its id is already due. */
export function addRoll(sheet, roll) {
    if (roll.id in sheet.dueRolls) {
        return sheet;
    }
    const sortOrder = getNextNumber(Object.values(sheet.dueRolls), 'sortOrder');
    return putRow(sheet, 'dueRolls', {value: 0, locationCode: null, hitId: null, ...roll, sortOrder});
}

export function removeRolls(sheet, ids) {
    return deleteRows(sheet, 'dueRolls', (roll) => ids.includes(roll.id));
}

function getGyroRolls(sheet, rules) {
    const {hitCount, hitLimit} = getSystems(sheet, rules).gyro;
    if (hitCount === hitLimit) {
        return [{id: 'gyro-destroyed', kind: 'fall', reason: 'Gyro destroyed'}];
    }
    return hitCount >= rules.firstGyroHitWithRoll[getGyroClass(sheet.unit)] ? [{id: 'gyro-hit', kind: 'piloting', reason: 'Gyro hit'}] : [];
}

/** Returns a roll for each condition of `sheet` that forces one when it begins. */
function getConditionRolls(sheet, rules) {
    const {configuration, phase, isShutDown} = sheet.unit;
    const isHeavyDamage = getPhaseDamage(sheet) >= PHASE_DAMAGE_THRESHOLD;
    return [
        ...(isHeavyDamage ? [{id: `damage-${phase}`, kind: 'damagePiloting', reason: `${PHASE_DAMAGE_THRESHOLD} or more damage`}] : []),
        ...(isShutDown ? [{id: 'shutdown-piloting', kind: 'shutdownPiloting', reason: 'Shut down'}] : []),
        ...getGyroRolls(sheet, rules),
        ...getUnbalancingActuators(sheet, rules).map(({id, name, locationCode}) => ({
            id: `actuator-${id}`,
            kind: 'piloting',
            reason: `${name} hit`,
            locationCode,
        })),
        ...getLostLegCodes(sheet).map((code) => ({id: `leg-${code}`, kind: 'fall', reason: `${getLocationName(code, configuration)} lost`})),
        ...CONSCIOUSNESS_TARGETS.slice(0, sheet.pilot.hits).map((target, index) => ({
            id: `consciousness-${index + 1}`,
            kind: 'consciousness',
            reason: `Pilot hit ${index + 1}`,
            value: index + 1,
        })),
    ];
}

/** Adds the rolls for conditions that began between the two sheets, and removes those whose condition was taken back. */
export function updateConditionRolls(previousSheet, nextSheet, rules) {
    const previousIds = getConditionRolls(previousSheet, rules).map((roll) => roll.id);
    const nextRolls = getConditionRolls(nextSheet, rules);
    const endedIds = previousIds.filter((id) => !nextRolls.some((roll) => roll.id === id));
    return nextRolls.filter((roll) => !previousIds.includes(roll.id)).reduce(addRoll, removeRolls(nextSheet, endedIds));
}

function countLifeSupportHits(sheet, rules) {
    const thresholds = rules.lifeSupportThresholds[sheet.unit.cockpitType === 'torsoMounted' ? 'torsoMounted' : 'standard'];
    return getSystems(sheet, rules).lifeSupport.hitCount > 0 ? thresholds.filter((threshold) => sheet.unit.heat >= threshold).length : 0;
}

/** Adds the rolls of the heat and end phases for the heat that `sheet` has. */
export function addEndOfTurnRolls(sheet, rules) {
    const {heat, isShutDown} = sheet.unit;
    const {hits, isUnconscious} = sheet.pilot;
    const {shutdownTarget, explosionTarget} = getHeatEffects(heat);
    const hasExplosiveAmmo = getComponentsByKind(sheet, 'ammo').some((bin) => isExplosive(sheet, bin) && !isComponentDisabled(sheet, bin));
    const lifeSupportHitCount = countLifeSupportHits(sheet, rules);
    const canRecover = isUnconscious && hits >= 1 && hits <= CONSCIOUSNESS_TARGETS.length;
    const heatRoll = {reason: `Heat ${heat}`, value: heat};
    return [
        canRecover && {id: 'recovery', kind: 'recovery', reason: formatCount(hits, 'pilot hit'), value: hits},
        lifeSupportHitCount > 0 && {id: 'life-support', kind: 'pilotHits', reason: `Life support, heat ${heat}`, value: lifeSupportHitCount},
        explosionTarget > 0 && hasExplosiveAmmo && {id: 'ammo-explosion', kind: 'ammoExplosion', ...heatRoll},
        isShutDown && {id: 'restart', kind: 'restart', ...heatRoll},
        !isShutDown && shutdownTarget > 0 && {id: 'shutdown', kind: 'shutdown', ...heatRoll},
    ]
        .filter(Boolean)
        .reduce(addRoll, sheet);
}
