import {defineWeapons} from '../defineEntries';

const STREAK_LRMS = defineWeapons({role: 'streak', damagePerMissile: 1, ranges: [7, 14, 21]}, [
    {id: 'clan-streak-lrm-5', name: 'Streak LRM 5', slotCount: 1, heat: 2, clusterSize: 5},
    {id: 'clan-streak-lrm-10', name: 'Streak LRM 10', slotCount: 2, heat: 4, clusterSize: 10},
    {id: 'clan-streak-lrm-15', name: 'Streak LRM 15', slotCount: 3, heat: 5, clusterSize: 15},
    {id: 'clan-streak-lrm-20', name: 'Streak LRM 20', slotCount: 5, heat: 6, clusterSize: 20},
]);

const STREAK_SRMS = defineWeapons({role: 'streak', damagePerMissile: 2}, [
    {id: 'clan-streak-srm-2', name: 'Streak SRM 2', slotCount: 1, heat: 2, clusterSize: 2, ranges: [4, 8, 12]},
    {id: 'is-streak-srm-2', name: 'Streak SRM 2', slotCount: 1, heat: 2, clusterSize: 2, ranges: [3, 6, 9]},
    {id: 'clan-streak-srm-4', name: 'Streak SRM 4', slotCount: 1, heat: 3, clusterSize: 4, ranges: [4, 8, 12]},
    {id: 'is-streak-srm-4', name: 'Streak SRM 4', slotCount: 1, heat: 3, clusterSize: 4, ranges: [3, 6, 9]},
    {id: 'clan-streak-srm-6', name: 'Streak SRM 6', slotCount: 2, heat: 4, clusterSize: 6, ranges: [4, 8, 12]},
    {id: 'is-streak-srm-6', name: 'Streak SRM 6', slotCount: 2, heat: 4, clusterSize: 6, ranges: [3, 6, 9]},
]);

const LRMS = defineWeapons({damagePerMissile: 1}, [
    {id: 'is-enhanced-lrm-5', name: 'Enhanced LRM 5', slotCount: 2, heat: 2, clusterSize: 5, minRange: 3, ranges: [7, 14, 21]},
    {id: 'is-enhanced-lrm-10', name: 'Enhanced LRM 10', slotCount: 4, heat: 4, clusterSize: 10, minRange: 3, ranges: [7, 14, 21]},
    {id: 'is-enhanced-lrm-15', name: 'Enhanced LRM 15', slotCount: 6, heat: 5, clusterSize: 15, minRange: 3, ranges: [7, 14, 21]},
    {id: 'is-enhanced-lrm-20', name: 'Enhanced LRM 20', slotCount: 9, heat: 6, clusterSize: 20, minRange: 3, ranges: [7, 14, 21]},
    {id: 'is-extended-lrm-5', name: 'Extended LRM 5', slotCount: 1, heat: 3, clusterSize: 5, minRange: 10, ranges: [12, 22, 38], aliases: ['ELRM-5 (THB)']},
    {id: 'is-extended-lrm-10', name: 'Extended LRM 10', slotCount: 4, heat: 6, clusterSize: 10, minRange: 10, ranges: [12, 22, 38]},
    {id: 'is-extended-lrm-15', name: 'Extended LRM 15', slotCount: 6, heat: 8, clusterSize: 15, minRange: 10, ranges: [12, 22, 38]},
    {id: 'is-extended-lrm-20', name: 'Extended LRM 20', slotCount: 8, heat: 10, clusterSize: 20, minRange: 10, ranges: [12, 22, 38]},
    {id: 'clan-improved-lrm-5', name: 'Improved LRM 5', slotCount: 1, heat: 2, clusterSize: 5, minRange: 6, ranges: [7, 14, 21], aliases: ['ImpLRM5']},
    {id: 'clan-improved-lrm-10', name: 'Improved LRM 10', slotCount: 1, heat: 4, clusterSize: 10, minRange: 6, ranges: [7, 14, 21], aliases: ['ImpLRM10']},
    {id: 'clan-improved-lrm-15', name: 'Improved LRM 15', slotCount: 2, heat: 5, clusterSize: 15, minRange: 6, ranges: [7, 14, 21]},
    {id: 'clan-improved-lrm-20', name: 'Improved LRM 20', slotCount: 4, heat: 6, clusterSize: 20, minRange: 6, ranges: [7, 14, 21]},
    {id: 'clan-lrm-5', name: 'LRM 5', slotCount: 1, heat: 2, clusterSize: 5, ranges: [7, 14, 21]},
    {id: 'is-lrm-5', name: 'LRM 5', slotCount: 1, heat: 2, clusterSize: 5, minRange: 6, ranges: [7, 14, 21], ownsBareName: true},
    {id: 'clan-lrm-10', name: 'LRM 10', slotCount: 1, heat: 4, clusterSize: 10, ranges: [7, 14, 21]},
    {id: 'is-lrm-10', name: 'LRM 10', slotCount: 2, heat: 4, clusterSize: 10, minRange: 6, ranges: [7, 14, 21], ownsBareName: true},
    {id: 'clan-lrm-15', name: 'LRM 15', slotCount: 2, heat: 5, clusterSize: 15, ranges: [7, 14, 21]},
    {id: 'is-lrm-15', name: 'LRM 15', slotCount: 3, heat: 5, clusterSize: 15, minRange: 6, ranges: [7, 14, 21], ownsBareName: true},
    {id: 'clan-lrm-20', name: 'LRM 20', slotCount: 4, heat: 6, clusterSize: 20, ranges: [7, 14, 21]},
    {id: 'is-lrm-20', name: 'LRM 20', slotCount: 5, heat: 6, clusterSize: 20, minRange: 6, ranges: [7, 14, 21], ownsBareName: true},
]);

const SRMS = defineWeapons({damagePerMissile: 2}, [
    {id: 'clan-improved-srm-2', name: 'Improved SRM 2', slotCount: 1, heat: 2, clusterSize: 2, ranges: [4, 8, 12]},
    {id: 'clan-improved-srm-4', name: 'Improved SRM 4', slotCount: 1, heat: 3, clusterSize: 4, ranges: [4, 8, 12]},
    {id: 'clan-improved-srm-6', name: 'Improved SRM 6', slotCount: 2, heat: 4, clusterSize: 6, ranges: [4, 8, 12]},
    {
        id: 'clan-prototype-streak-srm-4',
        name: 'Prototype Streak SRM 4',
        slotCount: 2,
        heat: 3,
        clusterSize: 4,
        ranges: [3, 6, 9],
        toHitModifier: -1,
        aliases: ['StreakSRM4Prototype'],
    },
    {
        id: 'clan-prototype-streak-srm-6',
        name: 'Prototype Streak SRM 6',
        slotCount: 2,
        heat: 4,
        clusterSize: 6,
        ranges: [3, 6, 9],
        toHitModifier: -1,
        aliases: ['StreakSRM6Prototype'],
    },
    {id: 'srm-2', name: 'SRM 2', slotCount: 1, heat: 2, clusterSize: 2, ranges: [3, 6, 9]},
    {id: 'srm-4', name: 'SRM 4', slotCount: 1, heat: 3, clusterSize: 4, ranges: [3, 6, 9]},
    {id: 'clan-srm-6', name: 'SRM 6', slotCount: 1, heat: 4, clusterSize: 6, ranges: [3, 6, 9]},
    {id: 'is-srm-6', name: 'SRM 6', slotCount: 2, heat: 4, clusterSize: 6, ranges: [3, 6, 9], ownsBareName: true},
]);

const LONG_RANGE_TORPEDOES = defineWeapons({damagePerMissile: 1, ranges: [7, 14, 21], note: 'Fires underwater only.'}, [
    {id: 'clan-lrt-5', name: 'LRT 5', slotCount: 1, heat: 2, clusterSize: 5},
    {id: 'is-lrt-5', name: 'LRT 5', slotCount: 1, heat: 2, clusterSize: 5, minRange: 6, ownsBareName: true},
    {id: 'clan-lrt-10', name: 'LRT 10', slotCount: 1, heat: 4, clusterSize: 10},
    {id: 'is-lrt-10', name: 'LRT 10', slotCount: 2, heat: 4, clusterSize: 10, minRange: 6, ownsBareName: true},
    {id: 'clan-lrt-15', name: 'LRT 15', slotCount: 2, heat: 5, clusterSize: 15, aliases: ['LRTorpedo15']},
    {id: 'is-lrt-15', name: 'LRT 15', slotCount: 3, heat: 5, clusterSize: 15, minRange: 6, ownsBareName: true},
    {id: 'clan-lrt-20', name: 'LRT 20', slotCount: 4, heat: 6, clusterSize: 20, aliases: ['LRTorpedo20']},
    {id: 'is-lrt-20', name: 'LRT 20', slotCount: 5, heat: 6, clusterSize: 20, minRange: 6, ownsBareName: true, aliases: ['LRTorpedo20']},
]);

const SHORT_RANGE_TORPEDOES = defineWeapons({damagePerMissile: 2, ranges: [3, 6, 9], note: 'Fires underwater only.'}, [
    {id: 'srt-2', name: 'SRT 2', slotCount: 1, heat: 2, clusterSize: 2},
    {id: 'srt-4', name: 'SRT 4', slotCount: 1, heat: 3, clusterSize: 4},
    {id: 'clan-srt-6', name: 'SRT 6', slotCount: 1, heat: 4, clusterSize: 6},
    {id: 'is-srt-6', name: 'SRT 6', slotCount: 2, heat: 4, clusterSize: 6, ownsBareName: true},
]);

const MRMS = defineWeapons({role: 'mrm', damagePerMissile: 1, ranges: [3, 8, 15], toHitModifier: 1}, [
    {id: 'is-mrm-10', name: 'MRM 10', slotCount: 2, heat: 4, clusterSize: 10},
    {id: 'is-mrm-20', name: 'MRM 20', slotCount: 3, heat: 6, clusterSize: 20},
    {id: 'is-mrm-30', name: 'MRM 30', slotCount: 5, heat: 10, clusterSize: 30},
    {id: 'is-mrm-40', name: 'MRM 40', slotCount: 7, heat: 12, clusterSize: 40},
]);

const MMLS = defineWeapons({damagePerMissile: 1, minRange: 6, ranges: [7, 14, 21], note: 'Figures are for LRM ammo; SRM ammo changes them.'}, [
    {id: 'is-mml-3', name: 'MML 3', slotCount: 2, heat: 2, clusterSize: 3},
    {id: 'is-mml-5', name: 'MML 5', slotCount: 3, heat: 3, clusterSize: 5},
    {id: 'is-mml-7', name: 'MML 7', slotCount: 4, heat: 4, clusterSize: 7},
    {id: 'is-mml-9', name: 'MML 9', slotCount: 5, heat: 5, clusterSize: 9},
]);

const IMPROVED_ATMS = defineWeapons(
    {role: 'streak', damagePerMissile: 2, minRange: 4, ranges: [5, 10, 15], note: 'ER and HE ammo change its ranges and damage.'},
    [
        {id: 'clan-improved-atm-3', name: 'Improved ATM 3', slotCount: 2, heat: 2, clusterSize: 3, aliases: ['iATM3']},
        {id: 'clan-improved-atm-6', name: 'Improved ATM 6', slotCount: 3, heat: 4, clusterSize: 6, aliases: ['iATM6']},
        {id: 'clan-improved-atm-9', name: 'Improved ATM 9', slotCount: 4, heat: 6, clusterSize: 9, aliases: ['iATM9']},
        {id: 'clan-improved-atm-12', name: 'Improved ATM 12', slotCount: 5, heat: 8, clusterSize: 12, aliases: ['iATM12']},
    ],
);

const ATMS = defineWeapons({damagePerMissile: 2, minRange: 4, ranges: [5, 10, 15], note: 'ER and HE ammo change its ranges and damage.'}, [
    {id: 'clan-atm-3', name: 'ATM 3', slotCount: 2, heat: 2, clusterSize: 3},
    {id: 'clan-atm-6', name: 'ATM 6', slotCount: 3, heat: 4, clusterSize: 6},
    {id: 'clan-atm-9', name: 'ATM 9', slotCount: 4, heat: 6, clusterSize: 9},
    {id: 'clan-atm-12', name: 'ATM 12', slotCount: 5, heat: 8, clusterSize: 12},
]);

const THUNDERBOLTS = defineWeapons({minRange: 5, ranges: [6, 12, 18]}, [
    {id: 'is-thunderbolt-5', name: 'Thunderbolt 5', slotCount: 1, heat: 3, damage: 5},
    {id: 'is-thunderbolt-10', name: 'Thunderbolt 10', slotCount: 2, heat: 5, damage: 10},
    {id: 'is-thunderbolt-15', name: 'Thunderbolt 15', slotCount: 3, heat: 7, damage: 15},
    {id: 'is-thunderbolt-20', name: 'Thunderbolt 20', slotCount: 5, heat: 8, damage: 20, aliases: ['TBolt20']},
]);

const MORTARS = defineWeapons({damagePerMissile: 2, minRange: 6, ranges: [7, 14, 21]}, [
    {id: 'mech-mortar-1', name: "'Mech Mortar 1", slotCount: 1, heat: 1, clusterSize: 1, aliases: ['MekMortar1', 'Mortar 1']},
    {id: 'clan-mech-mortar-2', name: "'Mech Mortar 2", slotCount: 1, heat: 2, clusterSize: 2, aliases: ['MekMortar2', 'Mortar 2']},
    {id: 'is-mech-mortar-2', name: "'Mech Mortar 2", slotCount: 2, heat: 2, clusterSize: 2, aliases: ['MekMortar2', 'Mortar 2']},
    {id: 'clan-mech-mortar-4', name: "'Mech Mortar 4", slotCount: 2, heat: 5, clusterSize: 4, aliases: ['MekMortar4', 'Mortar 4']},
    {id: 'is-mech-mortar-4', name: "'Mech Mortar 4", slotCount: 3, heat: 5, clusterSize: 4, aliases: ['MekMortar4', 'Mortar 4']},
    {id: 'clan-mech-mortar-8', name: "'Mech Mortar 8", slotCount: 3, heat: 10, clusterSize: 8, aliases: ['MekMortar8', 'Mortar 8']},
    {id: 'is-mech-mortar-8', name: "'Mech Mortar 8", slotCount: 5, heat: 10, clusterSize: 8, aliases: ['MekMortar8', 'Mortar 8']},
]);

export const MISSILE_WEAPONS = [
    ...STREAK_LRMS,
    ...STREAK_SRMS,
    ...LRMS,
    ...SRMS,
    ...LONG_RANGE_TORPEDOES,
    ...SHORT_RANGE_TORPEDOES,
    ...MRMS,
    ...MMLS,
    ...IMPROVED_ATMS,
    ...ATMS,
    ...THUNDERBOLTS,
    ...MORTARS,
];
