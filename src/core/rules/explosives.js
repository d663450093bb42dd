import {getEquipment} from 'core/equipment';
import {getComponentLocations, getComponents, getComponentSlots} from './condition';

export function isExplosive(sheet, component) {
    const isSpent = sheet.ammoStates[component.id]?.isEmpty || sheet.weaponStates[component.id]?.condition === 'spent';
    // An ammunition bin that the catalog lacks may well explode; the player decides.
    return !isSpent && (getEquipment(component.catalogId)?.isExplosive ?? component.kind === 'ammo');
}

/** Returns whether an unmarked explosive component has a slot in the location `code`. */
export function hasUnmarkedExplosive(sheet, code) {
    return getComponents(sheet).some(
        (component) => !component.destroyed && isExplosive(sheet, component) && getComponentLocations(sheet, component).includes(code),
    );
}

/** Returns what is known of the explosion of `component`: its whole `damage` or its `damagePerShot`, each null when unknown. */
export function getExplosionFigures(sheet, component, rules) {
    const equipment = getEquipment(component.catalogId);
    if (equipment === null) {
        return {damage: null, damagePerShot: null};
    }
    const slotCount = getComponentSlots(sheet, component).length;
    return {
        damage: component.kind === 'weapon' ? rules.getWeaponExplosionDamage(equipment, slotCount) : equipment.explosionDamage,
        damagePerShot: equipment.damagePerShot ?? null,
    };
}
