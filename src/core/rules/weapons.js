/** A weapon's figures, its ammunition and the shots that it has declared. */
import {getEquipment, isAmmoCompatible} from 'core/equipment';
import {getComponentsByKind, isComponentDisabled} from './condition';

export function canWeaponFire(sheet, weapon) {
    return sheet.weaponStates[weapon.id].condition === 'ready' && !isComponentDisabled(sheet, weapon);
}

/** Fire is simultaneous, so a weapon that stopped working after its declaration still has a pending shot. */
function isWeaponFiring(weaponState) {
    return weaponState.declared || weaponState.isShotPending;
}

export function getCompatibleBins(sheet, weapon) {
    const weaponEquipment = getEquipment(weapon.catalogId);
    return getComponentsByKind(sheet, 'ammo').filter((bin) => {
        const ammoEquipment = getEquipment(bin.catalogId);
        return weaponEquipment !== null && ammoEquipment !== null && isAmmoCompatible(ammoEquipment, weaponEquipment);
    });
}

function isBinUsable(sheet, bin) {
    return !sheet.ammoStates[bin.id].isEmpty && !isComponentDisabled(sheet, bin);
}

/** Returns the bin that feeds `weapon`: the remembered one, else another of the same ammunition, else any usable one, else null. */
export function getWeaponBin(sheet, weapon) {
    const weaponState = sheet.weaponStates[weapon.id];
    const rememberedBin = sheet.components[weaponState.ammoBinId];
    // A declared shot has already left its bin, even if that bin has been destroyed since.
    if (rememberedBin && (isWeaponFiring(weaponState) ? !sheet.ammoStates[rememberedBin.id].isEmpty : isBinUsable(sheet, rememberedBin))) {
        return rememberedBin;
    }
    const usableBins = getCompatibleBins(sheet, weapon).filter((bin) => isBinUsable(sheet, bin));
    return usableBins.find((bin) => bin.catalogId === rememberedBin?.catalogId) ?? usableBins[0] ?? null;
}

/** Returns the catalog entry of `weapon` as changed by the rule set and the loaded ammunition, or null for a weapon that the catalog lacks. */
export function getWeaponProfile(sheet, weapon, rules) {
    const equipment = getEquipment(weapon.catalogId);
    if (equipment === null) {
        return null;
    }
    const ammoEquipment = getEquipment(getWeaponBin(sheet, weapon)?.catalogId);
    return {...equipment, ...rules.weaponOverridesByRole[equipment.role], ...ammoEquipment?.weaponOverrides};
}

/** Returns `{weapon, bin, shotCount, heat}` for each firing weapon. `heat` is null when it is unknown. */
export function getDeclaredShots(sheet) {
    return getComponentsByKind(sheet, 'weapon')
        .filter((weapon) => isWeaponFiring(sheet.weaponStates[weapon.id]))
        .map((weapon) => {
            const weaponState = sheet.weaponStates[weapon.id];
            const shotCount = weaponState.isMissed ? 0 : weaponState.shotCount;
            const heatPerShot = getEquipment(weapon.catalogId)?.heat ?? null;
            return {weapon, bin: getWeaponBin(sheet, weapon), shotCount, heat: heatPerShot === null ? null : heatPerShot * shotCount};
        });
}

/** Returns the uses that End turn will add, by bin id. */
export function getPendingAmmoUses(sheet) {
    const useCounts = {};
    for (const {bin, shotCount} of getDeclaredShots(sheet)) {
        if (bin !== null) {
            useCounts[bin.id] = (useCounts[bin.id] ?? 0) + shotCount;
        }
    }
    return useCounts;
}
