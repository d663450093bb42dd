/** Transitions for the course of a turn. */
import {getEquipment} from 'core/equipment';
import {getEffectiveMovement} from 'core/rules/effectiveMovement';
import {formatCount} from 'core/rules/names';
import {isMovementRollRequired} from 'core/rules/piloting';
import {clampValue} from 'core/rules/terms';
import {getProjectedHeat, MOVEMENT_MODES} from 'core/rules/turnHeat';
import {getDeclaredShots, getPendingAmmoUses} from 'core/rules/weapons';
import {NO_DECLARATION, NO_MOVEMENT, NO_TARGET} from './createSheet';
import {addEndOfTurnRolls, addRoll, removeRolls} from './rollReminders';
import {updateRows, updateUnit} from './rows';
import {MAX_EXTRA_HEAT, MAX_TARGET_MODIFIER} from './schema';

const MOVEMENT_ROLL_ID = 'movement';

/** Records how the unit moved. A jump covers `jumpDistance` hexes, by default as many as it can. */
export function setMovement(sheet, {movementMode, jumpDistance: requestedDistance}, {rules}) {
    const isJump = movementMode === 'jump';
    const jumpDistance = isJump ? Math.max(1, requestedDistance ?? getEffectiveMovement(sheet, rules).jump.value) : 0;
    const {label} = MOVEMENT_MODES[movementMode];
    let nextSheet = updateUnit(sheet, {movementMode, jumpDistance});
    if (movementMode !== sheet.unit.movementMode) {
        nextSheet = removeRolls(nextSheet, [MOVEMENT_ROLL_ID]);
        if (isMovementRollRequired(sheet, movementMode, rules)) {
            nextSheet = addRoll(nextSheet, {id: MOVEMENT_ROLL_ID, kind: 'piloting', reason: `${label} with damage`});
        }
    }
    return {sheet: nextSheet, description: isJump ? `${label} ${formatCount(jumpDistance, 'hex', 'hexes')}` : label};
}

export function changeExtraHeat(sheet, {difference}) {
    const extraHeat = clampValue(sheet.unit.extraHeat + difference, 0, MAX_EXTRA_HEAT);
    return {sheet: updateUnit(sheet, {extraHeat}), description: `Other heat ${extraHeat}`};
}

/** `values` holds any of the fields of NO_TARGET. */
export function updateTarget(sheet, values) {
    const targetModifier = clampValue(values.targetModifier ?? sheet.unit.targetModifier, -MAX_TARGET_MODIFIER, MAX_TARGET_MODIFIER);
    return {sheet: updateUnit(sheet, {...values, targetModifier}), description: 'Target changed'};
}

export function clearTarget(sheet) {
    return {sheet: updateUnit(sheet, NO_TARGET), description: 'Target cleared'};
}

export function startPhase(sheet) {
    return {sheet: updateUnit(sheet, {phase: sheet.unit.phase + 1}), description: 'New phase'};
}

export function dismissRolls(sheet, {rollIds}) {
    return {sheet: removeRolls(sheet, rollIds), description: `${formatCount(rollIds.length, 'roll')} dismissed`};
}

function resolveFire(sheet) {
    const shots = getDeclaredShots(sheet);
    const ammoUses = getPendingAmmoUses(sheet);
    const countedSheet = updateRows(sheet, 'ammoStates', ({id, timesUsed}) => ({timesUsed: timesUsed + (ammoUses[id] ?? 0)}));
    return updateRows(countedSheet, 'weaponStates', ({id, condition}) => {
        const shot = shots.find(({weapon}) => weapon.id === id);
        const isSpent = shot?.shotCount > 0 && getEquipment(shot.weapon.catalogId)?.isOneShot;
        return {...NO_DECLARATION, wasFiredLastTurn: shot !== undefined, condition: isSpent ? 'spent' : condition};
    });
}

/** Resolves heat and ammunition, and replaces the turn's reminders with those of the heat phase. */
export function endTurn(sheet, parameters, {rules}) {
    const {turn, phase, heat: previousHeat} = sheet.unit;
    const heat = getProjectedHeat(sheet).value;
    const nextSheet = updateUnit(resolveFire(sheet), {...NO_MOVEMENT, ...NO_TARGET, heat, extraHeat: 0, turn: turn + 1, phase: phase + 1});
    return {sheet: addEndOfTurnRolls({...nextSheet, dueRolls: {}}, rules), description: `Turn ${turn} ended, heat ${previousHeat} to ${heat}`};
}
