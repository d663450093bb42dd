import {parseMtf} from 'core/mtf';
import {readSample} from 'test/fixtures/samples';
import {getLocation, getWarning, parseLines} from './fixtures';

describe('armor and structure', () => {
    it.each([
        [50, {HD: 3, CT: 16, LT: 12, RT: 12, LA: 8, RA: 8, LL: 12, RL: 12}],
        [100, {HD: 3, CT: 31, LT: 21, RT: 21, LA: 17, RA: 17, LL: 21, RL: 21}],
    ])('takes the structure of %i tons from the table', (tons, expectedPoints) => {
        const points = Object.fromEntries(parseLines(`mass:${tons}`).locations.map(({code, structureMax}) => [code, structureMax]));
        expect(points).toEqual({...expectedPoints, CTR: 0, LTR: 0, RTR: 0});
    });

    it.each(['FLL', 'LA'])("reads a quad's front leg from %s", (abbreviation) => {
        expect(getLocation(parseLines('config:Quad', `${abbreviation} armor:9`), 'LA')).toMatchObject({armorMax: 9, structureMax: 12});
    });

    it('gives a tripod a center leg', () => {
        expect(getLocation(parseMtf(readSample('trivet')), 'CL')).toMatchObject({armorMax: 24, structureMax: 15});
    });

    it('gives a rear face the patchwork type of its torso', () => {
        const definition = parseLines('armor:Patchwork', 'LT armor:IS Reactive(Inner Sphere):18', 'RTL armor:6');
        expect(getLocation(definition, 'LT')).toMatchObject({armorMax: 18, armorType: 'reactive'});
        expect(getLocation(definition, 'LTR')).toMatchObject({armorMax: 6, armorType: 'reactive'});
    });

    it("uses a FrankenMek location's own tonnage and type", () => {
        expect(getLocation(parseLines('RL structure:IS Reinforced:90'), 'RL')).toMatchObject({structureMax: 19, structureType: 'reinforced'});
    });

    it.each([
        ['armor:Hardened(Inner Sphere)', {armorType: 'hardened'}],
        ['armor:Ferro-Fibrous(Clan)', {armorType: 'standard'}],
        ['armor:Ballistic-Reinforced(Inner Sphere)', {armorType: 'ballisticReinforced', structureType: 'standard'}],
        ['structure:IS Composite', {structureType: 'composite'}],
        ['structure:IS Endo-Composite', {structureType: 'standard'}],
    ])('reads %s', (line, expectedFields) => {
        expect(getLocation(parseLines(line), 'CT')).toMatchObject(expectedFields);
    });

    it('reports a missing armor line and counts it as 0', () => {
        const definition = parseMtf(readSample('skiff').replace(/^HD armor.*/m, ''));
        expect(getLocation(definition, 'HD').armorMax).toBe(0);
        expect(getWarning(definition, 'MISSING_ARMOR')).toEqual({locationCodes: ['HD']});
    });
});

describe('CASE', () => {
    const AMMO_BLOCK = ['Left Torso:', 'Clan Ammo SRM-6'];

    it.each([
        ['an Inner Sphere unit without it', [AMMO_BLOCK], 'none'],
        ['a slot', [AMMO_BLOCK, 'ISCASE'], 'case'],
        ['a nocrit line', ['nocrit:CLCASE:LT'], 'case'],
        ['a Clan chassis with explosive equipment', ['techbase:Clan', AMMO_BLOCK], 'case'],
        ['a Clan chassis with inert ammunition', ['techbase:Clan', 'Left Torso:', 'Clan Gauss Ammo'], 'none'],
        ['a Clan chassis that opts out', ['techbase:Clan', 'clancaseoptedoutlocs:RT,LT', AMMO_BLOCK], 'none'],
        ['Clan CASE in another location', ['nocrit:CLCASE:RA', AMMO_BLOCK], 'case'],
        ['CASE II on a Clan chassis', ['techbase:Clan', AMMO_BLOCK, 'CLCASEII'], 'caseII'],
    ])('follows from %s', (_description, lines, caseType) => {
        expect(getLocation(parseLines(...lines), 'LT').caseType).toBe(caseType);
    });
});
