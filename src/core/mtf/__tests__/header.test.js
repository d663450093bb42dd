import {parseMtf} from 'core/mtf';
import {readSample} from 'test/fixtures/samples';
import {createText, getParseError, parseLines, repeatLabel} from './fixtures';

const REQUIRED_LINES = 'Config:Biped\nMass:50\nWalk MP:5';

describe('header', () => {
    it('reads a minimal file', () => {
        const text = 'chassis:Sample Brawler\nmodel:SB-1\nMass:50\nWalk MP:5\nJump MP:0\nHeat Sinks:10 Single\nCT Armor:20';
        expect(parseMtf(text)).toMatchObject({chassis: 'Sample Brawler', model: 'SB-1', tons: 50, walkBase: 5, jumpBase: 0, heatSinkCount: 10});
    });

    it('uses defaults for the optional fields', () => {
        expect(parseLines()).toMatchObject({
            model: '',
            clanName: '',
            techBase: 'Inner Sphere',
            configuration: 'biped',
            engineType: 'fusion',
            gyroType: 'standard',
            cockpitType: 'standard',
            myomerType: 'standard',
            jumpBase: 0,
            heatSinkCount: 10,
            heatSinkType: 'single',
        });
    });

    it.each([
        ['clanname:Stilt Heron', {clanName: 'Stilt Heron'}],
        ['techbase:mixed (clan chassis)', {techBase: 'Mixed (Clan Chassis)'}],
        ['engine:300 XL (Clan) Engine(IS)', {engineType: 'xl'}],
        ['engine:420 Large XXL Engine', {engineType: 'xxl'}],
        ['engine:200 Light Fusion Engine', {engineType: 'light'}],
        ['engine:100 I.C.E. Engine', {engineType: 'ice'}],
        ['engine:100 Fuel-Cell Engine', {engineType: 'fuelCell'}],
        ['gyro:Heavy Duty Gyro', {gyroType: 'heavyDuty'}],
        ['gyro:None', {gyroType: 'none'}],
        ['cockpit:Torso-Mounted Cockpit', {cockpitType: 'torsoMounted'}],
        ['cockpit:Command Console', {cockpitType: 'standard'}],
        ['myomer:Triple-Strength', {myomerType: 'tripleStrength'}],
        ['myomer:Industrial Triple-Strength', {myomerType: 'industrialTripleStrength'}],
        ['Left Torso:\nTSM', {myomerType: 'tripleStrength'}],
        ['heat sinks:12 Double (Inner Sphere)', {heatSinkCount: 12, heatSinkType: 'double'}],
        ['heat sinks:14 Laser', {heatSinkCount: 14, heatSinkType: 'double'}],
        ['heat sinks:11 Compact', {heatSinkCount: 11, heatSinkType: 'single'}],
        ['config:LAM', {configuration: 'biped'}],
        ['config:QuadVee OmniMek', {configuration: 'quad'}],
        ['FLL armor:5', {configuration: 'quad'}],
        ['systemmanufacturer:CHASSIS:Other Frame', {chassis: 'Test Frame'}],
        ['model:Å\u00001\tb', {model: 'Å1 b'}],
    ])('reads %j', (line, expectedFields) => {
        expect(parseLines(line)).toMatchObject(expectedFields);
    });

    it.each([
        ['Version:1.0\nOld Frame\nOF-1\n', 'OF-1'],
        ['Version:1.1\nGenerator:Designer 1.0\nOld Frame\nOF-1\n', 'OF-1'],
        ['Version:1.0\nOld Frame\n\n', ''],
        ['My list\nVersion:1.0\n\nOld Frame\n\nOF-1\n', 'OF-1'],
        ['Version:1.0\nOld Frame\nOF-1: Refit\n', 'OF-1: Refit'],
        ['Version:1.0\nOld Frame\n#2\n', '#2'],
    ])('reads the positional header %j', (header, model) => {
        expect(parseMtf(header + REQUIRED_LINES)).toMatchObject({chassis: 'Old Frame', model});
    });
});

describe('jump movement', () => {
    it('leaves a partial wing out of jumpBase', () => {
        expect(parseLines('jump mp:4', 'Left Torso:', 'Jump Jet', 'Jump Jet', 'CLPartialWing').jumpBase).toBe(2);
    });

    it('gives a jump booster without a size the printed distance', () => {
        expect(parseLines('jump mp:4', 'Left Leg:', 'Jump Booster')).toMatchObject({jumpBase: 0, components: [{size: 4}]});
    });
});

describe('errors', () => {
    it.each([
        [' \n\u0000\n', 'EMPTY_FILE', {}],
        ['Buy dice.\nTime: noon', 'NOT_A_MECH', {unitType: null}],
        ['<UnitType>\nTank\n</UnitType>\nCHASSIS:Tank Works', 'NOT_A_MECH', {unitType: 'Tank'}],
        [REQUIRED_LINES, 'MISSING_FIELD', {field: 'chassis'}],
        ['chassis:A\nmass:\nwalk mp:5', 'MISSING_FIELD', {field: 'mass'}],
        ['chassis:A\nmass:50', 'MISSING_FIELD', {field: 'walk mp'}],
    ])('rejects %j with %s', (text, code, values) => {
        expect(getParseError(text)).toEqual({code, values});
    });

    it.each([15, 52, 105])('rejects %i tons', (tons) => {
        expect(getParseError(createText(`mass:${tons}`))).toEqual({code: 'INVALID_TONS', values: {tons}});
    });

    it.each([
        ['mass', 'fifty', 20, 100],
        ['walk mp', '4.5', 0, 30],
        ['jump mp', '-1', 0, 30],
        ['heat sinks', '101 Single', 0, 100],
        ['ct armor', '201', 0, 200],
        ['la structure', '42', 10, 100],
    ])('names the line of %s:%s', (key, value, minimum, maximum) => {
        expect(getParseError(createText('', `${key}:${value}`))).toEqual({code: 'INVALID_VALUE', values: {lineNumber: 2, key, value, minimum, maximum}});
    });

    it.each([
        ['heat sinks', '10 Dubble'],
        ['config', 'Hovercraft'],
    ])('does not guess the meaning of %s:%s', (key, value) => {
        expect(getParseError(createText(`${key}:${value}`))).toEqual({code: 'UNKNOWN_VALUE', values: {lineNumber: 1, key, value}});
    });

    it('rejects a name of more than 200 characters', () => {
        expect(getParseError(createText(`model:${'x'.repeat(201)}`))).toEqual({code: 'VALUE_TOO_LONG', values: {lineNumber: 1, key: 'model', maximum: 200}});
    });

    it('rejects a list of more than 100 weapons', () => {
        const error = getParseError(createText('Weapons:101', repeatLabel('Small Laser, Head', 101)));
        expect(error).toMatchObject({code: 'INVALID_VALUE', values: {lineNumber: 102, key: 'weapons', maximum: 100}});
    });

    it('rejects a file that ends inside a slot block', () => {
        const text = readSample('brawler');
        expect(getParseError(text.slice(0, text.indexOf('IS Ammo AC/10')))).toEqual({code: 'TRUNCATED_FILE', values: {locationCode: 'RT'}});
    });
});
