import {defineWeapons} from '../defineEntries';

const ARTILLERY_CANNONS = defineWeapons({note: 'Damages everything in the area.'}, [
    {id: 'long-tom-cannon', name: 'Long Tom Cannon', slotCount: 15, heat: 20, damage: 20, minRange: 4, ranges: [6, 13, 20]},
    {id: 'sniper-cannon', name: 'Sniper Cannon', slotCount: 10, heat: 10, damage: 10, minRange: 2, ranges: [4, 8, 12]},
    {id: 'thumper-cannon', name: 'Thumper Cannon', slotCount: 7, heat: 5, damage: 5, minRange: 3, ranges: [4, 9, 14]},
]);

const ARTILLERY = defineWeapons({}, [
    {
        id: 'clan-arrow-iv',
        name: 'Arrow IV',
        slotCount: 12,
        heat: 10,
        damage: 20,
        note: 'Artillery: area damage, up to 9 mapsheets away.',
        aliases: ['ArrowIVSystem'],
    },
    {
        id: 'is-arrow-iv',
        name: 'Arrow IV',
        slotCount: 15,
        heat: 10,
        damage: 20,
        note: 'Artillery: area damage, up to 8 mapsheets away.',
        aliases: ['ArrowIVSystem'],
    },
    {id: 'sniper', name: 'Sniper', slotCount: 20, heat: 10, damage: 20, note: 'Artillery: area damage, up to 18 mapsheets away.', aliases: ['SniperArtillery']},
    {
        id: 'thumper',
        name: 'Thumper',
        slotCount: 15,
        heat: 5,
        damage: 15,
        note: 'Artillery: area damage, up to 21 mapsheets away.',
        aliases: ['ThumperArtillery'],
    },
]);

const ANTI_MISSILE_SYSTEMS = defineWeapons({note: 'Shoots down incoming missiles.'}, [
    {id: 'anti-missile-system', name: 'Anti-Missile System', slotCount: 1, heat: 1, aliases: ['AMS']},
    {id: 'clan-laser-ams', name: 'Laser AMS', slotCount: 1, heat: 5, aliases: ['LaserAntiMissileSystem']},
    {id: 'is-laser-ams', name: 'Laser AMS', slotCount: 2, heat: 7, aliases: ['LaserAntiMissileSystem']},
    {id: 'is-risc-advanced-point-defense-system', name: 'RISC Advanced Point Defense System', slotCount: 2, heat: 2, aliases: ['APDS']},
]);

const NARC_LAUNCHERS = defineWeapons({note: 'Standard pods do no damage.'}, [
    {id: 'is-inarc', name: 'iNarc', slotCount: 3, heat: 0, damage: 0, ranges: [4, 9, 15], aliases: ['ImprovedNarc']},
    {id: 'clan-narc', name: 'Narc', slotCount: 1, heat: 0, damage: 0, ranges: [4, 8, 12], aliases: ['NarcBeacon']},
    {id: 'is-narc', name: 'Narc', slotCount: 2, heat: 0, damage: 0, ranges: [3, 6, 9], aliases: ['NarcBeacon']},
]);

const DESIGNATORS = defineWeapons({}, [
    {
        id: 'is-c3-boosted-system-master',
        name: 'C3 Boosted System (Master)',
        slotCount: 6,
        heat: 0,
        damage: 0,
        ranges: [5, 9, 15],
        aliases: ['C3MasterBoostedSystemUnit', 'C3 Master Boosted with TAG'],
    },
    {
        id: 'is-c3-computer-master',
        name: 'C3 Computer (Master)',
        slotCount: 5,
        heat: 0,
        damage: 0,
        ranges: [5, 9, 15],
        aliases: ['C3MasterUnit', 'C3MasterComputer', 'C3 Master with TAG'],
    },
    {id: 'is-c3-remote-sensor-launcher', name: 'C3 Remote Sensor Launcher', slotCount: 3, heat: 0, damage: 0, ranges: [3, 6, 9]},
    {id: 'clan-light-tag', name: 'Light TAG', slotCount: 1, heat: 0, damage: 0, ranges: [3, 6, 9]},
    {id: 'tag', name: 'TAG', slotCount: 1, heat: 0, damage: 0, ranges: [5, 9, 15]},
]);

const PODS = defineWeapons({isOneShot: true, isExplosive: true, note: 'Has its own damage rules, and explodes only until it is fired.'}, [
    {id: 'anti-battlearmor-pods-b-pods', name: 'Anti-BattleArmor Pods (B-Pods)', slotCount: 1, heat: 0, damage: 1, explosionDamage: 2, aliases: ['BPod']},
    {id: 'is-m-pod', name: 'M-Pod', slotCount: 1, heat: 0, ranges: [1, 2, 3], toHitModifier: null, explosionDamage: 5},
]);

const OTHER_WEAPONS = defineWeapons({}, [
    {
        id: 'is-battlemech-taser',
        name: 'BattleMech Taser',
        slotCount: 3,
        heat: 6,
        damage: 1,
        ranges: [1, 2, 4],
        toHitModifier: 1,
        isExplosive: true,
        explosionDamage: 6,
        aliases: ['Mek Taser'],
    },
    {id: 'fluid-gun', name: 'Fluid Gun', slotCount: 2, heat: 0, damage: 0, ranges: [1, 2, 3]},
    {id: 'nail-rivet-gun', name: 'Nail/Rivet Gun', slotCount: 1, heat: 0, damage: 0, ranges: [1, 1, 1], aliases: ['Nail Gun', 'RivetGun']},
    {id: 'vehicular-grenade-launcher', name: 'Vehicular Grenade Launcher', slotCount: 1, heat: 1, damage: 0, ranges: [1, 1, 1], isOneShot: true},
]);

export const SUPPORT_WEAPONS = [...ARTILLERY_CANNONS, ...ARTILLERY, ...ANTI_MISSILE_SYSTEMS, ...NARC_LAUNCHERS, ...DESIGNATORS, ...PODS, ...OTHER_WEAPONS];
