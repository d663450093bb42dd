/** Transitions for weapons and ammunition. */
import {getEquipment} from 'core/equipment';
import {getComponentsByKind} from 'core/rules/condition';
import {formatCount} from 'core/rules/names';
import {clampValue} from 'core/rules/terms';
import {canWeaponFire, getWeaponBin} from 'core/rules/weapons';
import {applyConsequences} from './consequences';
import {NO_DECLARATION} from './createSheet';
import {updateRow, updateRows} from './rows';

function declareWeapon(sheet, weapon) {
    return updateRow(sheet, 'weaponStates', weapon.id, {...NO_DECLARATION, declared: true, ammoBinId: getWeaponBin(sheet, weapon)?.id ?? null});
}

function changeRow(sheet, tableName, id, values, phrase) {
    return {sheet: updateRow(sheet, tableName, id, values), description: `${sheet.components[id].name} ${phrase}`};
}

export function withdrawShot(sheet, {weaponId}) {
    return changeRow(sheet, 'weaponStates', weaponId, NO_DECLARATION, 'holds fire');
}

export function toggleDeclaration(sheet, {weaponId}) {
    const weapon = sheet.components[weaponId];
    if (sheet.weaponStates[weaponId].declared) {
        return withdrawShot(sheet, {weaponId});
    }
    return canWeaponFire(sheet, weapon) ? {sheet: declareWeapon(sheet, weapon), description: `${weapon.name} declared`} : {rejection: 'WEAPON_UNAVAILABLE'};
}

export function clearDeclarations(sheet) {
    return {sheet: updateRows(sheet, 'weaponStates', () => NO_DECLARATION), description: 'Declarations cleared'};
}

export function getRepeatableWeapons(sheet) {
    return getComponentsByKind(sheet, 'weapon').filter((weapon) => sheet.weaponStates[weapon.id].wasFiredLastTurn && canWeaponFire(sheet, weapon));
}

export function repeatLastFire(sheet) {
    const weapons = getRepeatableWeapons(sheet);
    return {sheet: weapons.reduce(declareWeapon, sheet), description: `Last fire repeated: ${formatCount(weapons.length, 'weapon')}`};
}

export function setWeaponCondition(sheet, {weaponId, condition}, {rules}) {
    const result = changeRow(sheet, 'weaponStates', weaponId, {condition}, condition);
    return {...result, sheet: applyConsequences(sheet, result.sheet, rules)};
}

export function setShotCount(sheet, {weaponId, shotCount: requestedCount}) {
    const shotCount = clampValue(requestedCount, 1, getEquipment(sheet.components[weaponId].catalogId)?.maxShotCount ?? 1);
    return changeRow(sheet, 'weaponStates', weaponId, {shotCount}, `fires ${formatCount(shotCount, 'shot')}`);
}

/** Records whether a Streak launcher failed to lock on, in which case it spends no heat or ammunition. */
export function toggleMissedLock(sheet, {weaponId}) {
    const isMissed = !sheet.weaponStates[weaponId].isMissed;
    return changeRow(sheet, 'weaponStates', weaponId, {isMissed}, isMissed ? 'missed' : 'locked on');
}

export function selectAmmoBin(sheet, {weaponId, binId}) {
    return changeRow(sheet, 'weaponStates', weaponId, {ammoBinId: binId}, `loads ${sheet.components[binId].name}`);
}

export function changeAmmoUses(sheet, {binId, difference}) {
    const timesUsed = Math.max(0, sheet.ammoStates[binId].timesUsed + difference);
    return changeRow(sheet, 'ammoStates', binId, {timesUsed}, `used ×${timesUsed}`);
}

export function toggleBinEmpty(sheet, {binId}) {
    const isEmpty = !sheet.ammoStates[binId].isEmpty;
    return changeRow(sheet, 'ammoStates', binId, {isEmpty}, isEmpty ? 'marked empty' : 'no longer empty');
}
