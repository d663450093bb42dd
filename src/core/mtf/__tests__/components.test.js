import {parseMtf} from 'core/mtf';
import {readSample} from 'test/fixtures/samples';
import {getSlotGroups, getWarning, parseLines, repeatLabel} from './fixtures';

const getCatalogIds = ({components}) => components.map(({catalogId}) => catalogId);
const getSlotCounts = (definition) => getSlotGroups(definition).map((group) => group.split(' ').length);

describe('slots', () => {
    it('pads every location to its real slot count', () => {
        const {slots} = parseLines('config:Quad');
        expect(slots).toHaveLength(3 * 12 + 5 * 6);
        expect(slots.at(-1)).toEqual({locationCode: 'RL', index: 5, label: '-Empty-', componentId: null});
    });

    it('reports the locations without a block', () => {
        const definition = parseMtf(readSample('skiff').split('Left Leg:')[0]);
        expect(getWarning(definition, 'MISSING_SLOT_BLOCKS')).toEqual({locationCodes: ['LL', 'RL']});
    });

    it('gives a roll-again slot its display name and no component', () => {
        expect(parseLines('Head:', 'IS Endo-Steel').slots[0]).toMatchObject({label: 'Endo Steel', componentId: null});
    });

    it('continues a block below a stray field', () => {
        expect(getSlotGroups(parseLines('Head:', 'Cockpit', 'note:refitted', 'Heat Sink'))).toEqual(['HD:0', 'HD:1']);
    });

    it('does not read free text below a field as equipment', () => {
        expect(getCatalogIds(parseLines('Head:', 'Cockpit', 'history:Built in a barn.', 'Sold twice.'))).toEqual(['cockpit']);
    });
});

describe('grouping', () => {
    it.each([
        ['adjacent multi-slot weapons', repeatLabel('Large Laser', 4), ['LT:0 LT:1', 'LT:2 LT:3']],
        ['adjacent ammunition bins', repeatLabel('IS Ammo AC/5', 2), ['LT:0', 'LT:1']],
        ['Clan double heat sinks', repeatLabel('CLDoubleHeatSink', 4), ['LT:0 LT:1', 'LT:2 LT:3']],
        ['cargo by its size', repeatLabel('Cargo (OMNIPOD):SIZE:1.5', 4), ['LT:0 LT:1', 'LT:2 LT:3']],
        ['a weapon whose size follows from the tonnage', repeatLabel('Hatchet', 3), ['LT:0 LT:1 LT:2']],
        ['a system across locations', ['ISPartialWing', 'Right Torso:', 'ISPartialWing'], ['LT:0 RT:0']],
    ])('groups %s', (_description, labels, expectedGroups) => {
        expect(getSlotGroups(parseLines('Left Torso:', labels))).toEqual(expectedGroups);
    });

    it('makes one component of an XL engine', () => {
        const {components, slots} = parseMtf(readSample('warden'));
        expect(components.filter(({kind}) => kind === 'engine')).toMatchObject([{id: 'CT-0', locationCode: 'CT'}]);
        expect(slots.filter(({componentId}) => componentId === 'CT-0')).toHaveLength(12);
    });

    it('continues a split weapon inward before it starts another', () => {
        const definition = parseLines('Right Arm:', repeatLabel('ISAC20 (Split)', 8), 'Right Torso:', repeatLabel('ISAC20', 12));
        expect(definition.components).toMatchObject([{locationCode: 'RT'}, {locationCode: 'RT'}]);
        expect(getSlotGroups(definition)[0]).toBe('RT:0 RT:1 RA:0 RA:1 RA:2 RA:3 RA:4 RA:5 RA:6 RA:7');
    });

    it('joins the slots of one tag across three torsos', () => {
        const lines = ['Left Torso:', repeatLabel('ISSniper#1', 9), 'Right Torso:', repeatLabel('ISSniper#1', 9), 'Center Torso:', 'ISSniper#1', 'ISSniper#1'];
        expect(getSlotCounts(parseLines(lines.flat()))).toEqual([20]);
    });

    it('reads markers in any order and case', () => {
        expect(parseLines('Head:', 'ISMediumLaser (armored) (r) (OmniPod)').components).toEqual([
            {
                id: 'HD-0',
                catalogId: 'is-medium-laser',
                kind: 'weapon',
                name: 'Medium Laser',
                locationCode: 'HD',
                actuatorType: null,
                isRearMounted: true,
                size: null,
            },
        ]);
    });

    it('types leg actuators only', () => {
        const {components} = parseLines('Left Arm:', 'Shoulder', 'Left Leg:', 'Hip', 'Upper Leg Actuator', 'Lower Leg Actuator', 'Foot Actuator');
        expect(components.map(({actuatorType}) => actuatorType)).toEqual([null, 'hip', 'upperLeg', 'lowerLeg', 'foot']);
    });
});

describe('a label without a technology base', () => {
    it.each([
        ['Inner Sphere', ['LRM 10'], ['is-lrm-10']],
        ['Clan', ['LRM 10', 'LRM 10'], ['clan-lrm-10', 'clan-lrm-10']],
        ['Clan', ['LRM 10', 'LRM 10', 'Weapons:1', 'LRM 10, Left Torso'], ['is-lrm-10']],
        ['Mixed (IS Chassis)', ['ER PPC', 'ER PPC'], ['clan-er-ppc']],
        ['Mixed (Clan Chassis)', ['LRM 5'], ['is-lrm-5']],
        ['Mixed (Clan Chassis)', ['LRM 10', 'LRM 10', 'CLLRM10', 'Weapons:2', '2 LRM 10, Left Torso'], ['is-lrm-10', 'clan-lrm-10']],
    ])('on %s resolves %j', (techBase, lines, expectedIds) => {
        const definition = parseLines(`techbase:${techBase}`, 'Left Torso:', lines);
        expect(getCatalogIds(definition)).toEqual(expectedIds);
        expect(getWarning(definition, 'AMBIGUOUS_EQUIPMENT')).toBeNull();
    });

    it('is reported when only the chassis of a mixed unit decides it', () => {
        const definition = parseLines('techbase:Mixed (Clan Chassis)', 'Head:', 'ER Medium Laser');
        expect(getCatalogIds(definition)).toEqual(['clan-er-medium-laser']);
        expect(getWarning(definition, 'AMBIGUOUS_EQUIPMENT')).toEqual({labels: ['ER Medium Laser']});
    });
});

describe('unknown equipment', () => {
    it('is imported under its label and reported', () => {
        const definition = parseLines('Left Arm:', repeatLabel('Fog Horn', 2));
        expect(definition.components).toMatchObject([{catalogId: null, kind: 'other', name: 'Fog Horn'}]);
        expect(getWarning(definition, 'UNKNOWN_EQUIPMENT')).toEqual({labels: ['Fog Horn']});
    });

    it('is as many weapons as the list names', () => {
        const definition = parseLines('Weapons:1', '2 Arc Thrower, Left Arm, Ammo:10', 'Left Arm:', repeatLabel('Arc Thrower', 4));
        expect(definition.components).toMatchObject([{kind: 'weapon'}, {kind: 'weapon'}]);
        expect(getSlotCounts(definition)).toEqual([2, 2]);
    });

    it('is one bin a slot when it is ammunition', () => {
        expect(parseLines('Left Arm:', repeatLabel('Arc Thrower Ammo', 2)).components).toMatchObject([{kind: 'ammo'}, {kind: 'ammo'}]);
    });
});

describe('the weapons list', () => {
    it('supplies the weapons of a file without blocks', () => {
        const {components} = parseLines('Weapons:3', '2 ISSmallLaser, Left Torso (R)', 'Rifle (Cannon, Heavy), Right Arm', 'ISGuardianECM, Head');
        expect(components).toMatchObject([
            {name: 'Small Laser', locationCode: 'LT', isRearMounted: true},
            {name: 'Small Laser', locationCode: 'LT', isRearMounted: true},
            {name: 'Rifle (Cannon, Heavy)', locationCode: 'RA', isRearMounted: false},
        ]);
    });

    it('supplies a weapon that no block has', () => {
        const definition = parseLines('Weapons:2', 'Flamer, Head', 'Small Laser, Head', 'Head:', 'Flamer');
        expect(getCatalogIds(definition)).toEqual(['flamer', 'is-small-laser']);
    });

    it('adds nothing when it only names a slotted weapon differently', () => {
        expect(getCatalogIds(parseLines('Weapons:1', 'Medium Laser, Head', 'Head:', 'ISERMediumLaser'))).toEqual(['is-er-medium-laser']);
    });
});
