import {findEquipment, getEquipment, isAmmoCompatible} from 'core/equipment';
import {CATALOG} from '../catalog';

const findIds = (label) => findEquipment(label).map(({id}) => id);

describe('the catalog', () => {
    it('has a unique slug for every entry', () => {
        const validIds = CATALOG.map(({id}) => id).filter((id) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id));
        expect(new Set(validIds).size).toBe(CATALOG.length);
    });

    it('finds every entry by its name and aliases', () => {
        expect(CATALOG.filter((entry) => ![entry.name, ...entry.aliases].every((label) => findEquipment(label).includes(entry)))).toEqual([]);
    });

    it('shares a label only between the two versions of one item', () => {
        const labels = CATALOG.flatMap(({name, aliases}) => [name, ...aliases]);
        const isVersionPair = (ids) => ids.length === 2 && ids.includes(ids[0].replace(/^clan-/, 'is-')) && ids.includes(ids[0].replace(/^is-/, 'clan-'));
        expect(labels.map(findIds).filter((ids) => ids.length > 1 && !isVersionPair(ids))).toEqual([]);
    });

    it('has a weapon for every name that ammunition feeds', () => {
        const weaponNames = CATALOG.filter(({kind}) => kind === 'weapon').map(({name}) => name);
        expect(CATALOG.flatMap((entry) => entry.weaponNames ?? []).filter((name) => !weaponNames.includes(name))).toEqual([]);
    });
});

describe('findEquipment', () => {
    it.each([
        ['ISERPPC', ['is-er-ppc']],
        ['Clan ER PPC', ['clan-er-ppc']],
        ['ER PPC (Clan)', ['clan-er-ppc']],
        ['er ppc', ['clan-er-ppc', 'is-er-ppc']],
        ['CLAngelECM', ['angel-ecm-suite']],
        ['Claw', ['claw']],
        ['IS Ammo AC/20', ['ac-20-ammo']],
        ['ISAC20 Ammo', ['ac-20-ammo']],
        ['ISMG Ammo (100)', ['machine-gun-half-ammo']],
        ['ISHeavyMG Ammo (100)', ['heavy-machine-gun-ammo']],
        ['CLISLRM20 Ammo (Clan) Artemis-capable', ['lrm-20-artemis-ammo']],
        ['ISHeavyLargeLaser', []],
        ['Fog Horn', []],
    ])('resolves %s', (label, expectedIds) => {
        expect(findIds(label)).toEqual(expectedIds);
    });
});

describe('getEquipment', () => {
    it.each([null, 'fog-horn', 'constructor'])('returns null for %s', (catalogId) => {
        expect(getEquipment(catalogId)).toBeNull();
    });

    it.each([
        ['is-gauss-rifle', {heat: 1, damage: 15, minRange: 2, ranges: [7, 15, 22], explosionDamage: 20, isTargetingComputerAided: true}],
        ['is-streak-srm-2', {role: 'streak', damage: null, clusterSize: 2, damagePerMissile: 2, isTargetingComputerAided: false}],
        ['is-snub-nose-ppc', {damage: [10, 8, 5]}],
        ['is-rotary-ac-5', {maxShotCount: 6}],
        ['is-bombast-laser', {role: 'bombastLaser', toHitModifier: null}],
        ['2-compact-heat-sinks', {sinkCount: 2, dissipation: 2}],
        ['gauss-rifle-ammo', {shotsPerBin: 8, damagePerShot: null, isExplosive: false}],
        ['srm-6-ammo', {shotsPerBin: 15, damagePerShot: 12, isExplosive: true, weaponOverrides: null}],
        ['machine-gun-half-ammo', {shotsPerBin: 100, damagePerShot: 2}],
        ['lb-10-x-cluster-ammo', {weaponOverrides: {damage: null, clusterSize: 10, damagePerMissile: 1, toHitModifier: -1, isTargetingComputerAided: false}}],
        ['atm-6-he-ammo', {damagePerShot: 18, weaponOverrides: {damagePerMissile: 3, minRange: 0, ranges: [3, 6, 9]}}],
        ['mml-5-srm-artemis-ammo', {shotsPerBin: 20, weaponOverrides: {damagePerMissile: 2, minRange: 0, ranges: [3, 6, 9]}}],
        ['lrm-15-artemis-v-ammo', {isArtemisVCapable: true}],
    ])('returns the figures of %s', (catalogId, expectedFields) => {
        expect(getEquipment(catalogId)).toMatchObject(expectedFields);
    });
});

describe('isAmmoCompatible', () => {
    it.each([
        ['lrm-10-artemis-ammo', 'clan-lrm-10', true],
        ['mml-5-srm-ammo', 'is-mml-5', true],
        ['gauss-rifle-ammo', 'is-prototype-gauss-rifle', true],
        ['lrm-10-ammo', 'is-lrm-15', false],
        ['srm-2-ammo', 'srm-2-ios', false],
        [null, 'is-lrm-10', false],
        ['lrm-10-ammo', null, false],
    ])('for %s and %s is %s', (ammoId, weaponId, isCompatible) => {
        expect(isAmmoCompatible(getEquipment(ammoId), getEquipment(weaponId))).toBe(isCompatible);
    });
});
