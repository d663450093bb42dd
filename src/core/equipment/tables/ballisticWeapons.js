import {defineWeapons} from '../defineEntries';

const CASELESS_AUTOCANNONS = defineWeapons({}, [{id: 'caseless-ac-10', name: 'Caseless AC/10', slotCount: 6, toHitModifier: null}]);

const LBX_AUTOCANNONS = defineWeapons({isTargetingComputerAided: true, note: 'Cluster ammo spreads the damage and is easier to hit with.'}, [
    {id: 'clan-lb-2-x-ac', name: 'LB 2-X AC', slotCount: 3, heat: 1, damage: 2, minRange: 4, ranges: [10, 20, 30], aliases: ['LBXAC2']},
    {id: 'is-lb-2-x-ac', name: 'LB 2-X AC', slotCount: 4, heat: 1, damage: 2, minRange: 4, ranges: [9, 18, 27], aliases: ['LBXAC2']},
    {id: 'clan-lb-5-x-ac', name: 'LB 5-X AC', slotCount: 4, heat: 1, damage: 5, minRange: 3, ranges: [8, 15, 24], aliases: ['LBXAC5']},
    {id: 'is-lb-5-x-ac', name: 'LB 5-X AC', slotCount: 5, heat: 1, damage: 5, minRange: 3, ranges: [7, 14, 21], aliases: ['LBXAC5']},
    {id: 'clan-lb-10-x-ac', name: 'LB 10-X AC', slotCount: 5, heat: 2, damage: 10, ranges: [6, 12, 18], aliases: ['LBXAC10']},
    {id: 'is-lb-10-x-ac', name: 'LB 10-X AC', slotCount: 6, heat: 2, damage: 10, ranges: [6, 12, 18], aliases: ['LBXAC10']},
    {id: 'clan-lb-20-x-ac', name: 'LB 20-X AC', slotCount: 9, heat: 6, damage: 20, ranges: [4, 8, 12], aliases: ['LBXAC20']},
    {id: 'is-lb-20-x-ac', name: 'LB 20-X AC', slotCount: 11, heat: 6, damage: 20, ranges: [4, 8, 12], aliases: ['LBXAC20']},
    {
        id: 'is-prototype-lb-10-x-autocannon',
        name: 'Prototype LB 10-X Autocannon',
        slotCount: 7,
        heat: 2,
        damage: 10,
        ranges: [6, 12, 18],
        aliases: ['LBXAC10Prototype'],
    },
]);

const ULTRA_AUTOCANNONS = defineWeapons({maxShotCount: 2, isTargetingComputerAided: true, note: 'Heat and damage are per shot.'}, [
    {
        id: 'clan-prototype-ultra-autocannon-10',
        name: 'Prototype Ultra Autocannon/10',
        slotCount: 8,
        heat: 4,
        damage: 10,
        ranges: [6, 12, 18],
        aliases: ['UltraAC10Prototype'],
    },
    {id: 'clan-ultra-ac-2', name: 'Ultra AC/2', slotCount: 2, heat: 1, damage: 2, minRange: 2, ranges: [9, 18, 27]},
    {id: 'is-ultra-ac-2', name: 'Ultra AC/2', slotCount: 3, heat: 1, damage: 2, minRange: 3, ranges: [8, 17, 25]},
    {id: 'clan-ultra-ac-5', name: 'Ultra AC/5', slotCount: 3, heat: 1, damage: 5, ranges: [7, 14, 21]},
    {id: 'is-ultra-ac-5', name: 'Ultra AC/5', slotCount: 5, heat: 1, damage: 5, minRange: 2, ranges: [6, 13, 20]},
    {id: 'clan-ultra-ac-10', name: 'Ultra AC/10', slotCount: 4, heat: 3, damage: 10, ranges: [6, 12, 18]},
    {id: 'is-ultra-ac-10', name: 'Ultra AC/10', slotCount: 7, heat: 4, damage: 10, ranges: [6, 12, 18]},
    {id: 'clan-ultra-ac-20', name: 'Ultra AC/20', slotCount: 8, heat: 7, damage: 20, ranges: [4, 8, 12]},
    {id: 'is-ultra-ac-20', name: 'Ultra AC/20', slotCount: 10, heat: 8, damage: 20, ranges: [3, 7, 10]},
]);

const ROTARY_AUTOCANNONS = defineWeapons(
    {maxShotCount: 6, isTargetingComputerAided: true, note: 'Heat and damage are per shot; explodes if hit while jammed.'},
    [
        {id: 'clan-rotary-ac-2', name: 'Rotary AC/2', slotCount: 4, heat: 1, damage: 2, ranges: [8, 17, 25]},
        {id: 'is-rotary-ac-2', name: 'Rotary AC/2', slotCount: 3, heat: 1, damage: 2, ranges: [6, 12, 18]},
        {id: 'clan-rotary-ac-5', name: 'Rotary AC/5', slotCount: 8, heat: 1, damage: 5, ranges: [7, 14, 21]},
        {id: 'is-rotary-ac-5', name: 'Rotary AC/5', slotCount: 6, heat: 1, damage: 5, ranges: [5, 10, 15]},
    ],
);

const HYPER_VELOCITY_AUTOCANNONS = defineWeapons({isTargetingComputerAided: true, isExplosive: true, note: 'Explodes only while it has ammo.'}, [
    {id: 'is-hvac-2', name: 'HVAC/2', slotCount: 2, heat: 1, damage: 2, minRange: 3, ranges: [10, 20, 35], explosionDamage: 2},
    {id: 'is-hvac-5', name: 'HVAC/5', slotCount: 4, heat: 3, damage: 5, ranges: [8, 16, 28], explosionDamage: 5, aliases: ['Hyper Velocity Auto Cannon/5']},
    {
        id: 'is-hvac-10',
        name: 'HVAC/10',
        slotCount: 6,
        heat: 7,
        damage: 10,
        ranges: [6, 12, 20],
        explosionDamage: 10,
        aliases: ['Hyper Velocity Auto Cannon/10'],
    },
]);

const AUTOCANNONS = defineWeapons({isTargetingComputerAided: true}, [
    {id: 'ac-2', name: 'AC/2', slotCount: 1, heat: 1, damage: 2, minRange: 4, ranges: [8, 16, 24], aliases: ['Autocannon/2']},
    {id: 'ac-5', name: 'AC/5', slotCount: 4, heat: 1, damage: 5, minRange: 3, ranges: [6, 12, 18], aliases: ['Autocannon/5']},
    {id: 'ac-10', name: 'AC/10', slotCount: 7, heat: 3, damage: 10, ranges: [5, 10, 15], aliases: ['Autocannon/10']},
    {id: 'ac-20', name: 'AC/20', slotCount: 10, heat: 7, damage: 20, ranges: [3, 6, 9], aliases: ['Autocannon/20']},
    {id: 'clan-improved-autocannon-2', name: 'Improved Autocannon/2', slotCount: 1, heat: 1, damage: 2, minRange: 4, ranges: [8, 16, 24], aliases: ['IMPAC2']},
    {id: 'clan-improved-autocannon-5', name: 'Improved Autocannon/5', slotCount: 2, heat: 1, damage: 5, minRange: 3, ranges: [6, 12, 18]},
    {id: 'clan-improved-autocannon-10', name: 'Improved Autocannon/10', slotCount: 6, heat: 3, damage: 10, ranges: [5, 10, 15]},
    {id: 'clan-improved-autocannon-20', name: 'Improved Autocannon/20', slotCount: 9, heat: 7, damage: 20, ranges: [3, 6, 9], aliases: ['IMPAC20']},
    {id: 'is-light-ac-2', name: 'Light AC/2', slotCount: 1, heat: 1, damage: 2, ranges: [6, 12, 18], aliases: ['Light Auto Cannon/2', 'LAC2']},
    {id: 'is-light-ac-5', name: 'Light AC/5', slotCount: 2, heat: 1, damage: 5, ranges: [5, 10, 15], aliases: ['Light Auto Cannon/5', 'LAC5']},
    {
        id: 'is-primitive-prototype-autocannon-10',
        name: 'Primitive Prototype Autocannon/10',
        slotCount: 7,
        heat: 3,
        damage: 10,
        ranges: [5, 10, 15],
        isExplosive: true,
        explosionDamage: 10,
        aliases: ['Autocannon/10 Primitive'],
    },
    {id: 'clan-protomech-ac-2', name: 'ProtoMech AC/2', slotCount: 2, heat: 1, damage: 2, ranges: [7, 14, 20], aliases: ['ProtoAC2']},
    {id: 'clan-protomech-ac-4', name: 'ProtoMech AC/4', slotCount: 3, heat: 1, damage: 4, ranges: [5, 10, 15]},
    {id: 'clan-protomech-ac-8', name: 'ProtoMech AC/8', slotCount: 4, heat: 2, damage: 8, ranges: [3, 7, 10], aliases: ['ProtoAC8']},
    {id: 'is-rifle-cannon-heavy', name: 'Rifle (Cannon, Heavy)', slotCount: 3, heat: 4, damage: 9, minRange: 2, ranges: [6, 12, 18], aliases: ['HeavyRifle']},
    {id: 'is-rifle-cannon-light', name: 'Rifle (Cannon, Light)', slotCount: 1, heat: 1, damage: 3, ranges: [4, 8, 12], aliases: ['Light Rifle']},
    {
        id: 'is-rifle-cannon-medium',
        name: 'Rifle (Cannon, Medium)',
        slotCount: 2,
        heat: 2,
        damage: 6,
        minRange: 1,
        ranges: [5, 10, 15],
        aliases: ['Medium Rifle'],
    },
]);

const CLUSTER_GAUSS_RIFLES = defineWeapons({damagePerMissile: 1, minRange: 2, isExplosive: true}, [
    {id: 'clan-hag-20', name: 'HAG/20', slotCount: 6, heat: 4, clusterSize: 20, ranges: [8, 16, 24], isTargetingComputerAided: true, explosionDamage: 10},
    {id: 'clan-hag-30', name: 'HAG/30', slotCount: 8, heat: 6, clusterSize: 30, ranges: [8, 16, 24], isTargetingComputerAided: true, explosionDamage: 15},
    {id: 'clan-hag-40', name: 'HAG/40', slotCount: 10, heat: 8, clusterSize: 40, ranges: [8, 16, 24], isTargetingComputerAided: true, explosionDamage: 20},
    {
        id: 'is-silver-bullet-gauss-rifle',
        name: 'Silver Bullet Gauss Rifle',
        slotCount: 7,
        heat: 1,
        clusterSize: 15,
        ranges: [7, 15, 22],
        toHitModifier: -1,
        explosionDamage: 20,
        aliases: ['SBGR'],
    },
]);

const GAUSS_RIFLES = defineWeapons({isTargetingComputerAided: true, isExplosive: true}, [
    {id: 'clan-ap-gauss-rifle', name: 'AP Gauss Rifle', slotCount: 1, heat: 1, damage: 3, ranges: [3, 6, 9], explosionDamage: 3},
    {id: 'clan-gauss-rifle', name: 'Gauss Rifle', slotCount: 6, heat: 1, damage: 15, minRange: 2, ranges: [7, 15, 22], explosionDamage: 20},
    {id: 'is-gauss-rifle', name: 'Gauss Rifle', slotCount: 7, heat: 1, damage: 15, minRange: 2, ranges: [7, 15, 22], explosionDamage: 20},
    {
        id: 'is-heavy-gauss-rifle',
        name: 'Heavy Gauss Rifle',
        slotCount: 11,
        heat: 2,
        damage: [25, 20, 10],
        minRange: 4,
        ranges: [6, 13, 20],
        explosionDamage: 25,
    },
    {id: 'clan-improved-gauss-rifle', name: 'Improved Gauss Rifle', slotCount: 6, heat: 1, damage: 15, minRange: 2, ranges: [7, 15, 22], explosionDamage: 20},
    {
        id: 'is-improved-heavy-gauss-rifle',
        name: 'Improved Heavy Gauss Rifle',
        slotCount: 11,
        heat: 2,
        damage: 22,
        minRange: 3,
        ranges: [6, 12, 19],
        explosionDamage: 30,
    },
    {id: 'is-light-gauss-rifle', name: 'Light Gauss Rifle', slotCount: 5, heat: 1, damage: 8, minRange: 3, ranges: [8, 17, 25], explosionDamage: 16},
    {id: 'is-magshot', name: 'Magshot', slotCount: 2, heat: 1, damage: 2, ranges: [3, 6, 9], explosionDamage: 3, aliases: ['MagshotGR']},
    {
        id: 'is-prototype-gauss-rifle',
        name: 'Prototype Gauss Rifle',
        slotCount: 8,
        heat: 1,
        damage: 15,
        minRange: 2,
        ranges: [7, 15, 22],
        explosionDamage: 20,
        aliases: ['GaussRiflePrototype'],
    },
]);

const MACHINE_GUN_ARRAYS = defineWeapons({note: 'Links the machine guns in its location.'}, [
    {id: 'heavy-machine-gun-array', name: 'Heavy Machine Gun Array', slotCount: 1, heat: 0, ranges: [1, 2, 2], aliases: ['HMGA']},
    {id: 'light-machine-gun-array', name: 'Light Machine Gun Array', slotCount: 1, heat: 0, ranges: [2, 4, 6], aliases: ['LMGA']},
    {id: 'machine-gun-array', name: 'Machine Gun Array', slotCount: 1, heat: 0, ranges: [1, 2, 3], aliases: ['MGA']},
]);

const MACHINE_GUNS = defineWeapons({}, [
    {id: 'heavy-machine-gun', name: 'Heavy Machine Gun', slotCount: 1, heat: 0, damage: 3, ranges: [1, 2, 2], aliases: ['HeavyMG']},
    {id: 'light-machine-gun', name: 'Light Machine Gun', slotCount: 1, heat: 0, damage: 1, ranges: [2, 4, 6], aliases: ['LightMG']},
    {id: 'machine-gun', name: 'Machine Gun', slotCount: 1, heat: 0, damage: 2, ranges: [1, 2, 3], aliases: ['MG']},
]);

export const BALLISTIC_WEAPONS = [
    ...CASELESS_AUTOCANNONS,
    ...LBX_AUTOCANNONS,
    ...ULTRA_AUTOCANNONS,
    ...ROTARY_AUTOCANNONS,
    ...HYPER_VELOCITY_AUTOCANNONS,
    ...AUTOCANNONS,
    ...CLUSTER_GAUSS_RIFLES,
    ...GAUSS_RIFLES,
    ...MACHINE_GUN_ARRAYS,
    ...MACHINE_GUNS,
];
