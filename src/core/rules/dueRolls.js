/** Turns a sheet's stored reminders into the rolls to show, with targets from its current state. */
import {isLocationLost} from './condition';
import {hasUnmarkedExplosive} from './explosives';
import {getHeatEffects} from './heatScale';
import {formatCount} from './names';
import {getPhaseDamage, PHASE_DAMAGE_THRESHOLD} from './phaseDamage';
import {CONSCIOUSNESS_TARGETS, getPilotingTarget} from './piloting';
import {getUnitStatus} from './status';
import {createTerm, sumTerms} from './terms';

const CRITICAL_TARGET = 8;
const SHUTDOWN_PILOTING_MODIFIER = 3;

function createFixedTarget(label, value) {
    return sumTerms(createTerm(label, value));
}

function describePilotingRoll(roll, sheet, rules) {
    const isHeavyDamage = roll.kind === 'damagePiloting' || getPhaseDamage(sheet) >= PHASE_DAMAGE_THRESHOLD;
    const eventTerms = [
        createTerm(`${PHASE_DAMAGE_THRESHOLD} or more damage`, isHeavyDamage ? 1 : 0),
        createTerm('Shutdown', roll.kind === 'shutdownPiloting' ? SHUTDOWN_PILOTING_MODIFIER : 0),
    ];
    return sheet.unit.isProne ? null : {title: 'Piloting', target: getPilotingTarget(sheet, rules, eventTerms)};
}

function describeShutdownRoll(roll, sheet) {
    const {shutdownTarget} = getHeatEffects(roll.value);
    const {isShutDown} = sheet.unit;
    if (shutdownTarget === Infinity) {
        return isShutDown ? null : {title: 'Shuts down', target: null};
    }
    return roll.kind === 'shutdown' && isShutDown
        ? null
        : {title: isShutDown ? 'Restart' : 'Avoid shutdown', target: createFixedTarget(roll.reason, shutdownTarget)};
}

function describeRestartRoll(roll, sheet) {
    if (!sheet.unit.isShutDown) {
        return null;
    }
    return getHeatEffects(roll.value).shutdownTarget === 0 ? {title: 'Restarts', target: null} : describeShutdownRoll(roll, sheet);
}

function describeConsciousnessRoll(title, roll) {
    return {title, target: createFixedTarget(formatCount(roll.value, 'pilot hit'), CONSCIOUSNESS_TARGETS[roll.value - 1])};
}

/** For each kind, returns `{title, target}`, or null when the roll no longer matters. `target` is null when no dice are needed. */
const ROLL_DESCRIBERS = {
    critical: (roll, sheet) =>
        isLocationLost(sheet, roll.locationCode) && !hasUnmarkedExplosive(sheet, roll.locationCode)
            ? null
            : {title: 'Critical', target: sumTerms(createTerm('Critical hit table', CRITICAL_TARGET), [createTerm('Protection', -roll.value)])},
    piloting: describePilotingRoll,
    damagePiloting: describePilotingRoll,
    shutdownPiloting: describePilotingRoll,
    fall: (roll, sheet) => (sheet.unit.isProne ? null : {title: 'Falls', target: null}),
    pilotHits: (roll) => ({title: formatCount(roll.value, 'pilot hit'), target: null}),
    consciousness: (roll, sheet, rules) =>
        sheet.pilot.isUnconscious || (rules.isOneConsciousnessRoll && roll.value < sheet.pilot.hits) ? null : describeConsciousnessRoll('Consciousness', roll),
    recovery: (roll, sheet) => (sheet.pilot.isUnconscious ? describeConsciousnessRoll('Wake up', roll) : null),
    shutdown: describeShutdownRoll,
    restart: describeRestartRoll,
    ammoExplosion: (roll) => ({title: 'Avoid ammo explosion', target: createFixedTarget(roll.reason, getHeatEffects(roll.value).explosionTarget)}),
};

export const ROLL_KINDS = Object.keys(ROLL_DESCRIBERS);

function isRepeatedLegRoll(roll, index, rolls) {
    const isLegRoll = (candidate) => candidate.kind === 'piloting' && candidate.locationCode !== null && candidate.locationCode === roll.locationCode;
    return isLegRoll(roll) && rolls.findIndex(isLegRoll) < index;
}

/** Returns the due rolls, newest first, each with its `title` and `target`. */
export function getDueRolls(sheet, rules) {
    const rolls = Object.values(sheet.dueRolls).sort((first, second) => second.sortOrder - first.sortOrder);
    if (rolls.length === 0 || getUnitStatus(sheet).isDestroyed) {
        return [];
    }
    return rolls
        .filter((roll, index) => !(rules.isOneRollPerLeg && isRepeatedLegRoll(roll, index, rolls)))
        .flatMap((roll) => {
            const description = ROLL_DESCRIBERS[roll.kind](roll, sheet, rules);
            return description === null ? [] : [{...roll, ...description}];
        });
}
