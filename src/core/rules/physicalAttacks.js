import {getComponents, getComponentsByRole, getLostLegCodes, getRole, hasWorkingComponent, isComponentDisabled, isHip, isLocationLost} from './condition';
import {isTsmActive} from './effectiveMovement';
import {getLocationPhrase} from './names';
import {adjustTotal, createTerm, sumTerms, sumValues} from './terms';

function applyMyomer(damage, unit) {
    return isTsmActive(unit) || unit.myomerType === 'industrialTripleStrength'
        ? adjustTotal(damage, 'Triple strength myomer doubles', damage.value * 2)
        : damage;
}

/** Halves `damage` once for each name in `actuatorNames`. */
function applyActuatorLosses(damage, actuatorNames) {
    return actuatorNames.reduce((total, name) => adjustTotal(total, `No ${name}: halved`, Math.max(1, Math.floor(total.value / 2))), damage);
}

function getPunchDamage(sheet, code, rules) {
    const hasRole = (role) => hasWorkingComponent(sheet, role, code);
    const hasShoulderHit = getComponentsByRole(sheet, 'shoulder').some((shoulder) => shoulder.locationCode === code && shoulder.destroyed);
    if (isLocationLost(sheet, code) || hasShoulderHit) {
        return null;
    }
    const {tons} = sheet.unit;
    const shieldBonus = sumValues(Object.entries(rules.shieldPunchBonuses), ([role, bonus]) => (hasRole(role) ? bonus : 0));
    const baseTerm = hasRole('claw') ? createTerm('Claw: 1 for every 7 tons', Math.ceil(tons / 7)) : createTerm('1 for every 10 tons', Math.ceil(tons / 10));
    const damage = applyMyomer(sumTerms(baseTerm, [createTerm('Shield', shieldBonus)]), sheet.unit);
    return applyActuatorLosses(damage, [!hasRole('upperArm') && 'upper arm actuator', !hasRole('lowerArm') && 'lower arm actuator'].filter(Boolean));
}

function getKickDamage(sheet, code) {
    const destroyedActuators = getComponents(sheet).filter((component) => component.actuatorType !== null && component.destroyed);
    if (getLostLegCodes(sheet).length > 0 || destroyedActuators.some(isHip)) {
        return null;
    }
    const isDestroyed = (actuatorType) => destroyedActuators.some((actuator) => actuator.locationCode === code && actuator.actuatorType === actuatorType);
    const hasTalons = getComponents(sheet).some((component) => getRole(component) === 'talons' && !isComponentDisabled(sheet, component));
    const baseDamage = sumTerms(createTerm('1 for every 5 tons', sheet.unit.tons / 5));
    const damage = hasTalons && !isDestroyed('foot') ? adjustTotal(baseDamage, 'Talons', Math.round(baseDamage.value * 1.5)) : baseDamage;
    const lostActuatorNames = [isDestroyed('upperLeg') && 'upper leg actuator', isDestroyed('lowerLeg') && 'lower leg actuator'].filter(Boolean);
    return applyActuatorLosses(applyMyomer(damage, sheet.unit), lostActuatorNames);
}

/** Returns `{name, damage}` for each punch and kick. `damage` is a Calculation, or null when the attack is impossible. */
export function getPhysicalAttacks(sheet, rules) {
    const {configuration} = sheet.unit;
    const [armCodes, kickingLegCodes] =
        configuration === 'quad'
            ? [[], ['LA', 'RA']]
            : [
                  ['LA', 'RA'],
                  ['LL', 'RL'],
              ];
    return [
        ...armCodes.map((code) => ({name: `Punch, ${getLocationPhrase(code, configuration)}`, damage: getPunchDamage(sheet, code, rules)})),
        ...kickingLegCodes.map((code) => ({name: `Kick, ${getLocationPhrase(code, configuration)}`, damage: getKickDamage(sheet, code)})),
    ];
}

/** @returns {Calculation} The damage of a fall in the unit's own hex; each level fallen adds as much again. */
export function getFallDamage({tons}) {
    return sumTerms(createTerm('1 for every 10 tons', Math.ceil(tons / 10)));
}
