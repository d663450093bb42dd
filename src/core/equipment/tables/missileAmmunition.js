import {defineAmmunition, defineIrregularAmmunition, STANDARD_MUNITION} from '../defineAmmunition';

const GUIDED_MUNITIONS = [
    STANDARD_MUNITION,
    {id: 'artemis', name: 'Artemis-capable'},
    {id: 'artemis-v', name: 'Artemis V-capable', getFields: () => ({isArtemisVCapable: true})},
    {id: 'narc', name: 'Narc-capable'},
];
const LRM_MUNITIONS = [...GUIDED_MUNITIONS, {id: 'swarm', name: 'Swarm'}];

const ATM_MUNITIONS = [
    STANDARD_MUNITION,
    {
        id: 'er',
        name: 'ER',
        aliases: ['Extended-Range'],
        getFields: ({missileCount}) => ({damagePerShot: missileCount, weaponOverrides: {damagePerMissile: 1, minRange: 4, ranges: [9, 18, 27]}}),
    },
    {
        id: 'he',
        name: 'HE',
        aliases: ['High-Explosive'],
        getFields: ({missileCount}) => ({damagePerShot: missileCount * 3, weaponOverrides: {damagePerMissile: 3, minRange: 0, ranges: [3, 6, 9]}}),
    },
];

const MML_SRM_OVERRIDES = {damagePerMissile: 2, minRange: 0, ranges: [3, 6, 9]};

const MORTAR_MUNITIONS = [
    {...STANDARD_MUNITION, aliases: ['SC', 'Shaped Charge']},
    {id: 'airburst', name: 'Airburst', getFields: ({missileCount}) => ({damagePerShot: missileCount})},
    {id: 'anti-personnel', name: 'Anti-Personnel', aliases: ['AP']},
];

const ARROW_MUNITIONS = [
    STANDARD_MUNITION,
    {id: 'cluster', name: 'Cluster'},
    {id: 'homing', name: 'Homing'},
    {id: 'fascam', name: 'FASCAM', aliases: ['Thunder (FASCAM)']},
];

const LRM_AMMO = defineAmmunition(LRM_MUNITIONS, [
    {id: 'lrm-5', name: 'LRM 5', shotsPerBin: 24, damagePerShot: 5},
    {id: 'lrm-10', name: 'LRM 10', shotsPerBin: 12, damagePerShot: 10},
    {id: 'lrm-15', name: 'LRM 15', shotsPerBin: 8, damagePerShot: 15},
    {id: 'lrm-20', name: 'LRM 20', shotsPerBin: 6, damagePerShot: 20},
]);

const GUIDED_AMMO = defineAmmunition(GUIDED_MUNITIONS, [
    {id: 'enhanced-lrm-5', name: 'Enhanced LRM 5', shotsPerBin: 24, damagePerShot: 5},
    {id: 'enhanced-lrm-10', name: 'Enhanced LRM 10', shotsPerBin: 12, damagePerShot: 10},
    {id: 'enhanced-lrm-15', name: 'Enhanced LRM 15', shotsPerBin: 8, damagePerShot: 15},
    {id: 'enhanced-lrm-20', name: 'Enhanced LRM 20', shotsPerBin: 6, damagePerShot: 20},
    {id: 'extended-lrm-5', name: 'Extended LRM 5', shotsPerBin: 18, damagePerShot: 5},
    {id: 'extended-lrm-10', name: 'Extended LRM 10', shotsPerBin: 9, damagePerShot: 10},
    {id: 'extended-lrm-15', name: 'Extended LRM 15', shotsPerBin: 6, damagePerShot: 15},
    {id: 'extended-lrm-20', name: 'Extended LRM 20', shotsPerBin: 4, damagePerShot: 20},
    {id: 'improved-lrm-5', name: 'Improved LRM 5', shotsPerBin: 24, damagePerShot: 5, aliases: ['ImpLRM5']},
    {id: 'improved-lrm-10', name: 'Improved LRM 10', shotsPerBin: 12, damagePerShot: 10, aliases: ['ImpLRM10']},
    {id: 'improved-lrm-15', name: 'Improved LRM 15', shotsPerBin: 8, damagePerShot: 15, aliases: ['ImpLRM15']},
    {id: 'improved-lrm-20', name: 'Improved LRM 20', shotsPerBin: 6, damagePerShot: 20, aliases: ['ImpLRM20']},
    {id: 'lrt-5', name: 'LRT 5', shotsPerBin: 24, damagePerShot: 5, aliases: ['LRTorpedo-5']},
    {id: 'lrt-10', name: 'LRT 10', shotsPerBin: 12, damagePerShot: 10, aliases: ['LRTorpedo-10']},
    {id: 'lrt-15', name: 'LRT 15', shotsPerBin: 8, damagePerShot: 15, aliases: ['LRTorpedo-15']},
    {id: 'lrt-20', name: 'LRT 20', shotsPerBin: 6, damagePerShot: 20, aliases: ['LRTorpedo-20']},
    {id: 'srm-2', name: 'SRM 2', shotsPerBin: 50, damagePerShot: 4},
    {id: 'srm-4', name: 'SRM 4', shotsPerBin: 25, damagePerShot: 8},
    {id: 'srm-6', name: 'SRM 6', shotsPerBin: 15, damagePerShot: 12},
    {id: 'improved-srm-2', name: 'Improved SRM 2', shotsPerBin: 50, damagePerShot: 4, aliases: ['ImpSRM2']},
    {id: 'improved-srm-4', name: 'Improved SRM 4', shotsPerBin: 25, damagePerShot: 8, aliases: ['ImpSRM4']},
    {id: 'improved-srm-6', name: 'Improved SRM 6', shotsPerBin: 15, damagePerShot: 12, aliases: ['ImpSRM6']},
    {id: 'srt-2', name: 'SRT 2', shotsPerBin: 50, damagePerShot: 4, aliases: ['SRTorpedo-2']},
    {id: 'srt-4', name: 'SRT 4', shotsPerBin: 25, damagePerShot: 8, aliases: ['SRTorpedo-4']},
    {id: 'srt-6', name: 'SRT 6', shotsPerBin: 15, damagePerShot: 12, aliases: ['SRTorpedo-6']},
    {id: 'mml-3-lrm', name: 'MML 3 LRM', shotsPerBin: 40, damagePerShot: 3, weaponNames: ['MML 3']},
    {id: 'mml-5-lrm', name: 'MML 5 LRM', shotsPerBin: 24, damagePerShot: 5, weaponNames: ['MML 5']},
    {id: 'mml-7-lrm', name: 'MML 7 LRM', shotsPerBin: 17, damagePerShot: 7, weaponNames: ['MML 7']},
    {id: 'mml-9-lrm', name: 'MML 9 LRM', shotsPerBin: 13, damagePerShot: 9, weaponNames: ['MML 9']},
    {id: 'mml-3-srm', name: 'MML 3 SRM', shotsPerBin: 33, damagePerShot: 6, weaponNames: ['MML 3'], weaponOverrides: MML_SRM_OVERRIDES},
    {id: 'mml-5-srm', name: 'MML 5 SRM', shotsPerBin: 20, damagePerShot: 10, weaponNames: ['MML 5'], weaponOverrides: MML_SRM_OVERRIDES},
    {id: 'mml-7-srm', name: 'MML 7 SRM', shotsPerBin: 14, damagePerShot: 14, weaponNames: ['MML 7'], weaponOverrides: MML_SRM_OVERRIDES},
    {id: 'mml-9-srm', name: 'MML 9 SRM', shotsPerBin: 11, damagePerShot: 18, weaponNames: ['MML 9'], weaponOverrides: MML_SRM_OVERRIDES},
]);

const ATM_AMMO = defineAmmunition(ATM_MUNITIONS, [
    {id: 'atm-3', name: 'ATM 3', missileCount: 3, shotsPerBin: 20, damagePerShot: 6},
    {id: 'atm-6', name: 'ATM 6', missileCount: 6, shotsPerBin: 10, damagePerShot: 12},
    {id: 'atm-9', name: 'ATM 9', missileCount: 9, shotsPerBin: 7, damagePerShot: 18},
    {id: 'atm-12', name: 'ATM 12', missileCount: 12, shotsPerBin: 5, damagePerShot: 24},
    {id: 'improved-atm-3', name: 'Improved ATM 3', missileCount: 3, shotsPerBin: 20, damagePerShot: 6, aliases: ['iATM 3']},
    {id: 'improved-atm-6', name: 'Improved ATM 6', missileCount: 6, shotsPerBin: 10, damagePerShot: 12, aliases: ['iATM 6']},
    {id: 'improved-atm-9', name: 'Improved ATM 9', missileCount: 9, shotsPerBin: 7, damagePerShot: 18, aliases: ['iATM 9']},
    {id: 'improved-atm-12', name: 'Improved ATM 12', missileCount: 12, shotsPerBin: 5, damagePerShot: 24, aliases: ['iATM 12']},
]);

const MORTAR_AMMO = defineAmmunition(MORTAR_MUNITIONS, [
    {id: 'mortar-1', name: 'Mortar 1', missileCount: 1, shotsPerBin: 24, damagePerShot: 2, aliases: ['MekMortar1'], weaponNames: ["'Mech Mortar 1"]},
    {id: 'mortar-2', name: 'Mortar 2', missileCount: 2, shotsPerBin: 12, damagePerShot: 4, aliases: ['MekMortar2'], weaponNames: ["'Mech Mortar 2"]},
    {id: 'mortar-4', name: 'Mortar 4', missileCount: 4, shotsPerBin: 6, damagePerShot: 8, aliases: ['MekMortar4'], weaponNames: ["'Mech Mortar 4"]},
    {id: 'mortar-8', name: 'Mortar 8', missileCount: 8, shotsPerBin: 4, damagePerShot: 16, aliases: ['MekMortar8'], weaponNames: ["'Mech Mortar 8"]},
]);

const ARROW_AMMO = defineAmmunition(ARROW_MUNITIONS, [{id: 'arrow-iv', name: 'Arrow IV', shotsPerBin: 5, damagePerShot: 20}]);

const OTHER_AMMO = defineAmmunition(
    [STANDARD_MUNITION],
    [
        {id: 'mrm-10', name: 'MRM 10', shotsPerBin: 24, damagePerShot: 10},
        {id: 'mrm-20', name: 'MRM 20', shotsPerBin: 12, damagePerShot: 20},
        {id: 'mrm-30', name: 'MRM 30', shotsPerBin: 8, damagePerShot: 30},
        {id: 'mrm-40', name: 'MRM 40', shotsPerBin: 6, damagePerShot: 40},
        {id: 'streak-lrm-5', name: 'Streak LRM 5', shotsPerBin: 24, damagePerShot: 5},
        {id: 'streak-lrm-10', name: 'Streak LRM 10', shotsPerBin: 12, damagePerShot: 10},
        {id: 'streak-lrm-15', name: 'Streak LRM 15', shotsPerBin: 8, damagePerShot: 15},
        {id: 'streak-lrm-20', name: 'Streak LRM 20', shotsPerBin: 6, damagePerShot: 20},
        {id: 'streak-srm-2', name: 'Streak SRM 2', shotsPerBin: 50, damagePerShot: 4},
        {id: 'streak-srm-4', name: 'Streak SRM 4', shotsPerBin: 25, damagePerShot: 8, weaponNames: ['Streak SRM 4', 'Prototype Streak SRM 4']},
        {id: 'streak-srm-6', name: 'Streak SRM 6', shotsPerBin: 15, damagePerShot: 12, weaponNames: ['Streak SRM 6', 'Prototype Streak SRM 6']},
        {id: 'thunderbolt-5', name: 'Thunderbolt 5', shotsPerBin: 12, damagePerShot: 5, aliases: ['TBolt5']},
        {id: 'thunderbolt-10', name: 'Thunderbolt 10', shotsPerBin: 6, damagePerShot: 10, aliases: ['TBolt10']},
        {id: 'thunderbolt-15', name: 'Thunderbolt 15', shotsPerBin: 4, damagePerShot: 15, aliases: ['TBolt15']},
        {id: 'thunderbolt-20', name: 'Thunderbolt 20', shotsPerBin: 3, damagePerShot: 20, aliases: ['TBolt20']},
    ],
);

const PODS = defineIrregularAmmunition([
    {id: 'narc-pods', name: 'Narc Pods', isExplosive: true, shotsPerBin: 6, damagePerShot: 2, aliases: ['Narc Ammo'], weaponNames: ['Narc']},
    {id: 'inarc-pods', name: 'iNarc Pods', isExplosive: true, shotsPerBin: 4, damagePerShot: 3, aliases: ['iNarc Ammo'], weaponNames: ['iNarc']},
    {id: 'inarc-explosive-pods', name: 'iNarc Explosive Pods', isExplosive: true, shotsPerBin: 4, damagePerShot: 6, weaponNames: ['iNarc']},
    {
        id: 'c3-remote-sensors',
        name: 'C3 Remote Sensors',
        shotsPerBin: 4,
        aliases: ['C3 Sensors', 'C3 Remote Sensor Launcher Ammo'],
        weaponNames: ['C3 Remote Sensor Launcher'],
    },
    {id: 'coolant-pod', name: 'Coolant Pod', isExplosive: true, weaponNames: [], shotsPerBin: 1, damagePerShot: 10},
]);

export const MISSILE_AMMUNITION = [...LRM_AMMO, ...GUIDED_AMMO, ...ATM_AMMO, ...MORTAR_AMMO, ...ARROW_AMMO, ...OTHER_AMMO, ...PODS];
