import {defineAmmunition, STANDARD_MUNITION} from '../defineAmmunition';

const STANDARD_ONLY = [STANDARD_MUNITION];

const LBX_MUNITIONS = [
    {...STANDARD_MUNITION, aliases: ['AC', 'Slug']},
    {
        id: 'cluster',
        name: 'Cluster',
        aliases: ['CL'],
        getFields: ({damagePerShot}) => ({
            weaponOverrides: {damage: null, clusterSize: damagePerShot, damagePerMissile: 1, toHitModifier: -1, isTargetingComputerAided: false},
        }),
    },
];

const FULL_BIN = {...STANDARD_MUNITION, aliases: ['Full', 'Proto']};
const HALF_BIN = {id: 'half', name: 'Half', getFields: ({shotsPerBin}) => ({shotsPerBin: shotsPerBin / 2})};

/** Older labels give a bin's size as its shot count: `ISMG Ammo (100)`. */
function createBinSizes(fullShotCount) {
    return [
        {...FULL_BIN, aliases: [...FULL_BIN.aliases, `${fullShotCount}`]},
        {...HALF_BIN, aliases: [`${fullShotCount / 2}`]},
    ];
}

const AUTOCANNON_AMMO = defineAmmunition(STANDARD_ONLY, [
    {id: 'ac-2', name: 'AC/2', shotsPerBin: 45, damagePerShot: 2, aliases: ['Autocannon/2']},
    {id: 'ac-5', name: 'AC/5', shotsPerBin: 20, damagePerShot: 5, aliases: ['Autocannon/5']},
    {id: 'ac-10', name: 'AC/10', shotsPerBin: 10, damagePerShot: 10, aliases: ['Autocannon/10']},
    {id: 'ac-20', name: 'AC/20', shotsPerBin: 5, damagePerShot: 20, aliases: ['Autocannon/20']},
    {id: 'light-ac-2', name: 'Light AC/2', shotsPerBin: 45, damagePerShot: 2, aliases: ['LAC/2']},
    {id: 'light-ac-5', name: 'Light AC/5', shotsPerBin: 20, damagePerShot: 5, aliases: ['LAC/5']},
    {id: 'ultra-ac-2', name: 'Ultra AC/2', shotsPerBin: 45, damagePerShot: 2},
    {id: 'ultra-ac-5', name: 'Ultra AC/5', shotsPerBin: 20, damagePerShot: 5},
    {id: 'ultra-ac-10', name: 'Ultra AC/10', shotsPerBin: 10, damagePerShot: 10, weaponNames: ['Ultra AC/10', 'Prototype Ultra Autocannon/10']},
    {id: 'ultra-ac-20', name: 'Ultra AC/20', shotsPerBin: 5, damagePerShot: 20},
    {id: 'rotary-ac-2', name: 'Rotary AC/2', shotsPerBin: 45, damagePerShot: 2},
    {id: 'rotary-ac-5', name: 'Rotary AC/5', shotsPerBin: 20, damagePerShot: 5},
    {id: 'hvac-2', name: 'HVAC/2', shotsPerBin: 30, damagePerShot: 2},
    {id: 'hvac-5', name: 'HVAC/5', shotsPerBin: 15, damagePerShot: 5},
    {id: 'hvac-10', name: 'HVAC/10', shotsPerBin: 8, damagePerShot: 10},
    {id: 'protomech-ac-2', name: 'ProtoMech AC/2', shotsPerBin: 40, damagePerShot: 2, aliases: ['ProtoAC2']},
    {id: 'protomech-ac-4', name: 'ProtoMech AC/4', shotsPerBin: 20, damagePerShot: 4, aliases: ['ProtoAC4']},
    {id: 'protomech-ac-8', name: 'ProtoMech AC/8', shotsPerBin: 10, damagePerShot: 8, aliases: ['ProtoAC8']},
    {id: 'improved-autocannon-2', name: 'Improved Autocannon/2', shotsPerBin: 45, damagePerShot: 2, aliases: ['ImpAC2']},
    {id: 'improved-autocannon-5', name: 'Improved Autocannon/5', shotsPerBin: 20, damagePerShot: 5, aliases: ['ImpAC5']},
    {id: 'improved-autocannon-10', name: 'Improved Autocannon/10', shotsPerBin: 10, damagePerShot: 10, aliases: ['ImpAC10']},
    {id: 'improved-autocannon-20', name: 'Improved Autocannon/20', shotsPerBin: 5, damagePerShot: 20, aliases: ['ImpAC20']},
    {id: 'primitive-ac-10', name: 'Primitive Prototype Autocannon/10', shotsPerBin: 8, damagePerShot: 10, aliases: ['AC/10 Primitive']},
    {id: 'caseless-ac-10', name: 'Caseless AC/10', isExplosive: true},
    {id: 'light-rifle', name: 'Light Rifle', shotsPerBin: 18, damagePerShot: 3, weaponNames: ['Rifle (Cannon, Light)']},
    {id: 'medium-rifle', name: 'Medium Rifle', shotsPerBin: 9, damagePerShot: 6, weaponNames: ['Rifle (Cannon, Medium)']},
    {id: 'heavy-rifle', name: 'Heavy Rifle', shotsPerBin: 6, damagePerShot: 9, weaponNames: ['Rifle (Cannon, Heavy)']},
]);

const LBX_AMMO = defineAmmunition(LBX_MUNITIONS, [
    {id: 'lb-2-x', name: 'LB 2-X', shotsPerBin: 45, damagePerShot: 2, aliases: ['LBXAC2'], weaponNames: ['LB 2-X AC']},
    {id: 'lb-5-x', name: 'LB 5-X', shotsPerBin: 20, damagePerShot: 5, aliases: ['LBXAC5'], weaponNames: ['LB 5-X AC']},
    {id: 'lb-10-x', name: 'LB 10-X', shotsPerBin: 10, damagePerShot: 10, aliases: ['LBXAC10'], weaponNames: ['LB 10-X AC', 'Prototype LB 10-X Autocannon']},
    {id: 'lb-20-x', name: 'LB 20-X', shotsPerBin: 5, damagePerShot: 20, aliases: ['LBXAC20'], weaponNames: ['LB 20-X AC']},
]);

const GAUSS_AMMO = defineAmmunition(STANDARD_ONLY, [
    {id: 'gauss-rifle', name: 'Gauss Rifle', shotsPerBin: 8, aliases: ['Gauss'], weaponNames: ['Gauss Rifle', 'Prototype Gauss Rifle']},
    {id: 'ap-gauss-rifle', name: 'AP Gauss Rifle', shotsPerBin: 40, aliases: ['Anti-Personnel Gauss Rifle']},
    {id: 'light-gauss-rifle', name: 'Light Gauss Rifle', shotsPerBin: 16, aliases: ['Light Gauss']},
    {id: 'heavy-gauss-rifle', name: 'Heavy Gauss Rifle', shotsPerBin: 4, aliases: ['Heavy Gauss']},
    {id: 'improved-gauss-rifle', name: 'Improved Gauss Rifle', shotsPerBin: 8, aliases: ['ImpGauss']},
    {id: 'improved-heavy-gauss-rifle', name: 'Improved Heavy Gauss Rifle', shotsPerBin: 4, aliases: ['Improved Heavy Gauss']},
    {id: 'silver-bullet-gauss-rifle', name: 'Silver Bullet Gauss Rifle', shotsPerBin: 8, aliases: ['Silver Bullet Gauss', 'SBGauss', 'SBGaussRifle']},
    {id: 'magshot', name: 'Magshot', shotsPerBin: 50, aliases: ['Magshot GR', 'Magshot Gauss Rifle']},
    {id: 'hag-20', name: 'HAG/20', shotsPerBin: 6, aliases: ['Hyper-Assault Gauss Rifle/20']},
    {id: 'hag-30', name: 'HAG/30', shotsPerBin: 4, aliases: ['Hyper-Assault Gauss Rifle/30']},
    {id: 'hag-40', name: 'HAG/40', shotsPerBin: 3, aliases: ['Hyper-Assault Gauss Rifle/40']},
]);

const MACHINE_GUN_AMMO = defineAmmunition(createBinSizes(200), [
    {id: 'light-machine-gun', name: 'Light Machine Gun', shotsPerBin: 200, damagePerShot: 1, aliases: ['Light MG']},
    {id: 'machine-gun', name: 'Machine Gun', shotsPerBin: 200, damagePerShot: 2, aliases: ['MG']},
]);

const HEAVY_MACHINE_GUN_AMMO = defineAmmunition(createBinSizes(100), [
    {id: 'heavy-machine-gun', name: 'Heavy Machine Gun', shotsPerBin: 100, damagePerShot: 3, aliases: ['Heavy MG']},
]);

const OTHER_AMMO = defineAmmunition(STANDARD_ONLY, [
    {id: 'is-anti-missile-system', name: 'Anti-Missile System', shotsPerBin: 12, damagePerShot: 2, aliases: ['AMS']},
    {id: 'clan-anti-missile-system', name: 'Anti-Missile System', shotsPerBin: 24, damagePerShot: 2, aliases: ['AMS']},
    {id: 'risc-apds', name: 'RISC Advanced Point Defense System', shotsPerBin: 12, damagePerShot: 2, aliases: ['APDS']},
    {id: 'plasma-cannon', name: 'Plasma Cannon', shotsPerBin: 10},
    {id: 'plasma-rifle', name: 'Plasma Rifle', shotsPerBin: 10},
    {id: 'heavy-flamer', name: 'Heavy Flamer', shotsPerBin: 10, damagePerShot: 2},
    {id: 'vehicle-flamer', name: 'Vehicle Flamer', shotsPerBin: 20, damagePerShot: 2, weaponNames: ['Flamer (Vehicle)']},
    {id: 'small-chemical-laser', name: 'Small Chemical Laser', shotsPerBin: 60, damagePerShot: 3, aliases: ['SmallChemLaser']},
    {id: 'medium-chemical-laser', name: 'Medium Chemical Laser', shotsPerBin: 30, damagePerShot: 5, aliases: ['MediumChemLaser']},
    {id: 'large-chemical-laser', name: 'Large Chemical Laser', shotsPerBin: 10, damagePerShot: 8, aliases: ['LargeChemLaser']},
    {id: 'fluid-gun', name: 'Fluid Gun', shotsPerBin: 20},
    {id: 'nail-rivet-gun', name: 'Nail/Rivet Gun', shotsPerBin: 300, aliases: ['Nail/Rivet - Full', 'Rivet Gun']},
    {id: 'taser', name: 'Taser', shotsPerBin: 5, damagePerShot: 6, aliases: ['MekTaser'], weaponNames: ['BattleMech Taser']},
    {id: 'sniper', name: 'Sniper', shotsPerBin: 10, damagePerShot: 20},
    {id: 'thumper', name: 'Thumper', shotsPerBin: 20, damagePerShot: 15},
    {id: 'long-tom-cannon', name: 'Long Tom Cannon', shotsPerBin: 5, damagePerShot: 20},
    {id: 'sniper-cannon', name: 'Sniper Cannon', shotsPerBin: 10, damagePerShot: 10},
    {id: 'thumper-cannon', name: 'Thumper Cannon', shotsPerBin: 20, damagePerShot: 5},
]);

export const GUN_AMMUNITION = [...AUTOCANNON_AMMO, ...LBX_AMMO, ...GAUSS_AMMO, ...MACHINE_GUN_AMMO, ...HEAVY_MACHINE_GUN_AMMO, ...OTHER_AMMO];
