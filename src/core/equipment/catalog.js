import {BALLISTIC_WEAPONS} from './tables/ballisticWeapons';
import {ENERGY_WEAPONS} from './tables/energyWeapons';
import {GUN_AMMUNITION} from './tables/gunAmmunition';
import {MISSILE_AMMUNITION} from './tables/missileAmmunition';
import {MISSILE_WEAPONS} from './tables/missileWeapons';
import {ONE_SHOT_LAUNCHERS} from './tables/oneShotLaunchers';
import {OTHER_EQUIPMENT} from './tables/otherEquipment';
import {SUPPORT_WEAPONS} from './tables/supportWeapons';
import {SYSTEMS} from './tables/systems';

// Entry ids are stored in players' databases: never rename or reuse one.
export const CATALOG = [
    ...ENERGY_WEAPONS,
    ...BALLISTIC_WEAPONS,
    ...MISSILE_WEAPONS,
    ...ONE_SHOT_LAUNCHERS,
    ...SUPPORT_WEAPONS,
    ...GUN_AMMUNITION,
    ...MISSILE_AMMUNITION,
    ...SYSTEMS,
    ...OTHER_EQUIPMENT,
];

const ENTRIES_BY_ID = new Map(CATALOG.map((entry) => [entry.id, entry]));

/** Returns the catalog entry, or null when `catalogId` is null or unknown. */
export function getEquipment(catalogId) {
    return ENTRIES_BY_ID.get(catalogId) ?? null;
}

/** Inner Sphere and Clan versions of a weapon share their ammunition. Either argument is null for unknown equipment. */
export function isAmmoCompatible(ammoEntry, weaponEntry) {
    return ammoEntry?.kind === 'ammo' && weaponEntry?.kind === 'weapon' && ammoEntry.weaponNames.includes(weaponEntry.name);
}
