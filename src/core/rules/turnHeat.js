import {getComponentsByKind, getComponentsByRole, getWorkingComponents} from './condition';
import {getPartialWingBonus} from './effectiveMovement';
import {MAX_HEAT} from './heatScale';
import {getDissipation} from './heatSinks';
import {countEngineHits} from './status';
import {adjustTotal, clampValue, createTerm, sumTerms, sumValues} from './terms';
import {getDeclaredShots} from './weapons';

export const MOVEMENT_MODES = {
    stationary: {label: 'Stood', heat: 0, xxlHeat: 2, toHitModifier: 0},
    walk: {label: 'Walked', heat: 1, xxlHeat: 4, toHitModifier: 1},
    run: {label: 'Ran', heat: 2, xxlHeat: 6, toHitModifier: 2},
    jump: {label: 'Jumped', toHitModifier: 3},
};

const MIN_JUMP_HEAT = 3;
const MIN_PROTOTYPE_JUMP_HEAT = 6;
const HEAT_PER_ENGINE_HIT = 5;
const NON_FUSION_ENGINE_TYPES = ['ice', 'fuelCell', 'fission'];

function getJumpHeat(sheet) {
    const hasRole = (role) => getComponentsByRole(sheet, role).length > 0;
    if (hasRole('jumpBooster') && getComponentsByKind(sheet, 'jumpjet').length === 0) {
        return 0;
    }
    const getJetHeat = (jetCount) => Math.max(MIN_JUMP_HEAT, jetCount) * (sheet.unit.engineType === 'xxl' ? 2 : 1);
    const poweredDistance = sheet.unit.jumpDistance - getPartialWingBonus(sheet);
    if (hasRole('prototypeImprovedJumpJet')) {
        return Math.max(MIN_PROTOTYPE_JUMP_HEAT, getJetHeat(poweredDistance * 2));
    }
    return getJetHeat(hasRole('improvedJumpJet') ? Math.ceil(poweredDistance / 2) : poweredDistance);
}

function getMovementHeat(sheet) {
    const {movementMode, engineType, isShutDown} = sheet.unit;
    if (movementMode === 'jump') {
        return getJumpHeat(sheet);
    }
    if (isShutDown && movementMode === 'stationary') {
        return 0;
    }
    if (sheet.locations.CT.structureType === 'industrial' || getWorkingComponents(sheet, 'superCooledMyomer').length > 0) {
        return 0;
    }
    return engineType === 'xxl' ? MOVEMENT_MODES[movementMode].xxlHeat : MOVEMENT_MODES[movementMode].heat;
}

function getEngineHeat(sheet) {
    const {engineType, isShutDown} = sheet.unit;
    return isShutDown || NON_FUSION_ENGINE_TYPES.includes(engineType) ? 0 : countEngineHits(sheet) * HEAT_PER_ENGINE_HIT;
}

/** `isComplete` is false when a declared weapon has no known heat. */
export function getWeaponHeat(sheet) {
    const shots = getDeclaredShots(sheet);
    return {value: sumValues(shots, (shot) => shot.heat ?? 0), isComplete: shots.every((shot) => shot.heat !== null)};
}

/** Returns the heat that End turn will set, as a Calculation with `generatedHeat`, `dissipation` and `isComplete`. */
export function getProjectedHeat(sheet) {
    const {heat, extraHeat, movementMode} = sheet.unit;
    const weaponHeat = getWeaponHeat(sheet);
    const dissipation = getDissipation(sheet).value;
    const heatSources = [
        createTerm(MOVEMENT_MODES[movementMode].label, getMovementHeat(sheet)),
        createTerm('Weapons', weaponHeat.value),
        createTerm('Engine hits', getEngineHeat(sheet)),
        createTerm('Other heat', extraHeat),
    ];
    const total = sumTerms(createTerm('Heat now', heat), [...heatSources, createTerm('Cooling', -dissipation)]);
    return {
        ...adjustTotal(total, `The scale runs from 0 to ${MAX_HEAT}`, clampValue(total.value, 0, MAX_HEAT)),
        generatedHeat: sumValues(heatSources, (term) => term.value),
        dissipation,
        isComplete: weaponHeat.isComplete,
    };
}
