// docs/equipment.md describes every field.
const EQUIPMENT_DEFAULTS = {
    kind: 'other',
    role: null,
    actuatorType: null,
    isExplosive: false,
    explosionDamage: null,
    isRollAgain: false,
    grouping: 'count',
    slotCount: 1,
    aliases: [],
    ownsBareName: false,
};

const WEAPON_DEFAULTS = {
    kind: 'weapon',
    heat: null,
    damage: null,
    clusterSize: null,
    damagePerMissile: null,
    minRange: 0,
    ranges: null,
    toHitModifier: 0,
    maxShotCount: 1,
    isOneShot: false,
    isTargetingComputerAided: false,
    note: null,
};

/** Returns one catalog entry per row. A row overrides `familyFields`, which override the defaults. */
export function defineEquipment(familyFields, rows) {
    return rows.map((row) => ({...EQUIPMENT_DEFAULTS, ...familyFields, ...row}));
}

export function defineWeapons(familyFields, rows) {
    return defineEquipment({...WEAPON_DEFAULTS, ...familyFields}, rows);
}
