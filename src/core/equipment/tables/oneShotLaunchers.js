import {defineWeapons} from '../defineEntries';

const ROCKET_LAUNCHERS = defineWeapons({damagePerMissile: 1, toHitModifier: 1, isOneShot: true}, [
    {
        id: 'prototype-rocket-launcher-10',
        name: 'Prototype Rocket Launcher 10',
        slotCount: 1,
        heat: 3,
        clusterSize: 10,
        ranges: [5, 11, 18],
        aliases: ['RocketLauncher10Prototype', 'RL10Prototype'],
    },
    {
        id: 'prototype-rocket-launcher-15',
        name: 'Prototype Rocket Launcher 15',
        slotCount: 2,
        heat: 4,
        clusterSize: 15,
        ranges: [4, 9, 15],
        aliases: ['RocketLauncher15Prototype'],
    },
    {
        id: 'prototype-rocket-launcher-20',
        name: 'Prototype Rocket Launcher 20',
        slotCount: 3,
        heat: 5,
        clusterSize: 20,
        ranges: [3, 7, 12],
        aliases: ['RocketLauncher20Prototype'],
    },
    {id: 'rocket-launcher-10', name: 'Rocket Launcher 10', slotCount: 1, heat: 3, clusterSize: 10, ranges: [5, 11, 18], aliases: ['RL10']},
    {id: 'rocket-launcher-15', name: 'Rocket Launcher 15', slotCount: 2, heat: 4, clusterSize: 15, ranges: [4, 9, 15], aliases: ['RL15']},
    {id: 'rocket-launcher-20', name: 'Rocket Launcher 20', slotCount: 3, heat: 5, clusterSize: 20, ranges: [3, 7, 12], aliases: ['RL20']},
]);

const STREAK_LAUNCHERS = defineWeapons({role: 'streak', damagePerMissile: 2, isOneShot: true}, [
    {id: 'clan-streak-srm-2-ios', name: 'Streak SRM 2 (I-OS)', slotCount: 1, heat: 2, clusterSize: 2, ranges: [4, 8, 12]},
    {id: 'is-streak-srm-2-ios', name: 'Streak SRM 2 (I-OS)', slotCount: 1, heat: 2, clusterSize: 2, ranges: [3, 6, 9]},
    {id: 'clan-streak-srm-2-os', name: 'Streak SRM 2 (OS)', slotCount: 1, heat: 2, clusterSize: 2, ranges: [4, 8, 12]},
    {id: 'is-streak-srm-2-os', name: 'Streak SRM 2 (OS)', slotCount: 1, heat: 2, clusterSize: 2, ranges: [3, 6, 9]},
    {id: 'clan-streak-srm-4-ios', name: 'Streak SRM 4 (I-OS)', slotCount: 1, heat: 3, clusterSize: 4, ranges: [4, 8, 12]},
    {id: 'clan-streak-srm-4-os', name: 'Streak SRM 4 (OS)', slotCount: 1, heat: 3, clusterSize: 4, ranges: [4, 8, 12]},
]);

const SRM_LAUNCHERS = defineWeapons({damagePerMissile: 2, ranges: [3, 6, 9], isOneShot: true}, [
    {id: 'srm-2-ios', name: 'SRM 2 (I-OS)', slotCount: 1, heat: 2, clusterSize: 2},
    {id: 'is-srm-2-os', name: 'SRM 2 (OS)', slotCount: 1, heat: 2, clusterSize: 2},
    {id: 'srm-4-ios', name: 'SRM 4 (I-OS)', slotCount: 1, heat: 3, clusterSize: 4},
    {id: 'srm-4-os', name: 'SRM 4 (OS)', slotCount: 1, heat: 3, clusterSize: 4},
    {id: 'clan-srm-6-ios', name: 'SRM 6 (I-OS)', slotCount: 1, heat: 4, clusterSize: 6},
    {id: 'is-srm-6-ios', name: 'SRM 6 (I-OS)', slotCount: 2, heat: 4, clusterSize: 6},
    {id: 'clan-srm-6-os', name: 'SRM 6 (OS)', slotCount: 1, heat: 4, clusterSize: 6},
    {id: 'is-srm-6-os', name: 'SRM 6 (OS)', slotCount: 2, heat: 4, clusterSize: 6},
]);

const OTHER_LAUNCHERS = defineWeapons({isOneShot: true}, [
    {id: 'clan-lrm-10-os', name: 'LRM 10 (OS)', slotCount: 1, heat: 4, clusterSize: 10, damagePerMissile: 1, ranges: [7, 14, 21]},
    {
        id: 'clan-narc-ios',
        name: 'Narc (I-OS)',
        slotCount: 1,
        heat: 0,
        damage: 0,
        ranges: [4, 8, 12],
        note: 'Standard pods do no damage.',
        aliases: ['NarcBeacon (I-OS)'],
    },
]);

export const ONE_SHOT_LAUNCHERS = [...ROCKET_LAUNCHERS, ...STREAK_LAUNCHERS, ...SRM_LAUNCHERS, ...OTHER_LAUNCHERS];
