import {defineEquipment} from './defineEntries';

const AMMO_DEFAULTS = {kind: 'ammo', shotsPerBin: null, damagePerShot: null, weaponOverrides: null, isArtemisVCapable: false};

/** The munition that a label means when it names none. */
export const STANDARD_MUNITION = {id: '', name: '', aliases: ['Standard']};

const getNames = ({name, aliases = []}) => [name, ...aliases];

/** Files put the munition before or after the ammunition type: `SC Mortar-4`, `ATM-3 ER`. */
function combineNames(ammoType, munition) {
    return getNames(ammoType).flatMap((typeName) =>
        getNames(munition).flatMap((munitionName) => [`${typeName} ${munitionName} Ammo`, `${munitionName} ${typeName} Ammo`]),
    );
}

function createRow(ammoType, munition) {
    const row = {
        weaponNames: [ammoType.name],
        ...ammoType,
        ...munition.getFields?.(ammoType),
        id: [ammoType.id, munition.id, 'ammo'].filter(Boolean).join('-'),
        name: [ammoType.name, munition.name, 'Ammo'].filter(Boolean).join(' '),
        aliases: combineNames(ammoType, munition),
    };
    return {isExplosive: row.damagePerShot > 0, ...row};
}

/**
 * Returns one entry for each pair of an ammunition type and a munition.
 * A type feeds the weapon that has its name, unless it lists `weaponNames`. It is inert unless it has a `damagePerShot`.
 * A munition's `getFields(ammoType)` returns the fields that differ from the type's.
 */
export function defineAmmunition(munitions, ammoTypes) {
    const rows = ammoTypes.flatMap((ammoType) => munitions.map((munition) => createRow(ammoType, munition)));
    return defineEquipment(AMMO_DEFAULTS, rows);
}

/** Returns one entry per row, for ammunition whose labels follow no pattern. */
export function defineIrregularAmmunition(rows) {
    return defineEquipment(AMMO_DEFAULTS, rows);
}
