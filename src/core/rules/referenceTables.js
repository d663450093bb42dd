/** The tables that players roll on. Each is `{title, columns, rows, note}`, where a row's first cell is the roll. */
import {getLocationAbbreviation} from './names';

const TWO_DICE_ROLLS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const ONE_DIE_ROLLS = [1, 2, 3, 4, 5, 6];
const SIDE_COLUMNS = ['Left', 'Front, rear', 'Right'];

const FRONT_HIT_LOCATIONS = ['CT', 'RA', 'RA', 'RL', 'RT', 'CT', 'LT', 'LL', 'LA', 'LA', 'HD'];
const LEFT_HIT_LOCATIONS = ['LT', 'LL', 'LA', 'LA', 'LL', 'LT', 'CT', 'RT', 'RA', 'RL', 'HD'];
const MIRRORED_CODES = {LA: 'RA', RA: 'LA', LT: 'RT', RT: 'LT', LL: 'RL', RL: 'LL'};
const TRIPOD_NOTE = 'For a leg, roll 1D6, +1 from the left and −1 from the right: 2 or less right, 3–4 center, 5 or more left.';

/** Missiles that hit on rolls 2 to 12, by cluster size. */
const CLUSTER_HITS = {
    2: [1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2],
    3: [1, 1, 1, 2, 2, 2, 2, 2, 3, 3, 3],
    4: [1, 2, 2, 2, 2, 3, 3, 3, 3, 4, 4],
    5: [1, 2, 2, 3, 3, 3, 3, 4, 4, 5, 5],
    6: [2, 2, 3, 3, 4, 4, 4, 5, 5, 6, 6],
    7: [2, 2, 3, 4, 4, 4, 4, 6, 6, 7, 7],
    8: [3, 3, 4, 4, 5, 5, 5, 6, 6, 8, 8],
    9: [3, 3, 4, 5, 5, 5, 5, 7, 7, 9, 9],
    10: [3, 3, 4, 6, 6, 6, 6, 8, 8, 10, 10],
    11: [4, 4, 5, 7, 7, 7, 7, 9, 9, 11, 11],
    12: [4, 4, 5, 8, 8, 8, 8, 10, 10, 12, 12],
    13: [4, 4, 5, 8, 8, 8, 8, 11, 11, 13, 13],
    14: [5, 5, 6, 9, 9, 9, 9, 11, 11, 14, 14],
    15: [5, 5, 6, 9, 9, 9, 9, 12, 12, 15, 15],
    16: [5, 5, 7, 10, 10, 10, 10, 13, 13, 16, 16],
    17: [5, 5, 7, 10, 10, 10, 10, 14, 14, 17, 17],
    18: [6, 6, 8, 11, 11, 11, 11, 14, 14, 18, 18],
    19: [6, 6, 8, 11, 11, 11, 11, 15, 15, 19, 19],
    20: [6, 6, 9, 12, 12, 12, 12, 16, 16, 20, 20],
    30: [10, 10, 12, 18, 18, 18, 18, 24, 24, 30, 30],
    40: [12, 12, 18, 24, 24, 24, 24, 32, 32, 40, 40],
};

function createLocationRows(rolls, leftCodes, frontCodes, configuration) {
    const abbreviate = (code) => getLocationAbbreviation(code, configuration);
    return rolls.map((roll, index) => [roll, ...[leftCodes[index], frontCodes[index], MIRRORED_CODES[leftCodes[index]] ?? leftCodes[index]].map(abbreviate)]);
}

export function getHitLocationTables(configuration, rules) {
    const isQuad = configuration === 'quad';
    const quadNote = isQuad ? 'From the rear, read front legs as rear legs.' : null;
    const tripodNote = configuration === 'tripod' ? TRIPOD_NOTE : null;
    const leftPunchLocations = ['LT', 'LT', 'CT', 'LA', isQuad ? 'LL' : 'LA', 'HD'];
    const [leftKickLocations, frontKickLocations] = isQuad
        ? [
              ['LA', 'LL'],
              ['RA', 'LA'],
          ]
        : [
              ['LL', 'LL'],
              ['RL', 'LL'],
          ];
    return [
        {
            title: 'Hit location',
            columns: ['2D6', ...SIDE_COLUMNS],
            rows: createLocationRows(TWO_DICE_ROLLS, LEFT_HIT_LOCATIONS, FRONT_HIT_LOCATIONS, configuration),
            note: ['A 2 also forces a critical roll.', tripodNote].filter(Boolean).join(' '),
        },
        {
            title: 'Punch',
            columns: ['1D6', ...SIDE_COLUMNS],
            rows: createLocationRows(ONE_DIE_ROLLS, leftPunchLocations, rules.frontPunchLocations, configuration),
            note: quadNote,
        },
        {
            title: 'Kick',
            columns: ['1D6', ...SIDE_COLUMNS],
            rows: createLocationRows(['1–3', '4–6'], leftKickLocations, frontKickLocations, configuration),
            note: quadNote ?? tripodNote,
        },
    ];
}

export function getClusterTable() {
    return {
        title: 'Cluster hits, by size and 2D6',
        columns: ['', ...TWO_DICE_ROLLS],
        rows: Object.entries(CLUSTER_HITS).map(([size, hitCounts]) => [size, ...hitCounts]),
        note: null,
    };
}

export function getCriticalTable() {
    return {
        title: 'Critical hits',
        columns: ['2D6', 'Torso', 'Head or limb'],
        rows: [
            ['2–7', 'None', 'None'],
            ['8–9', 'One', 'One'],
            ['10–11', 'Two', 'Two'],
            ['12', 'Three', 'Blown off'],
        ],
        note: 'Roll whenever structure is damaged. Reroll empty, roll-again and already hit slots.',
    };
}

export function getFallTable(rules) {
    return {
        title: 'Fall',
        columns: ['1D6', 'New facing', 'Side hit'],
        rows: ONE_DIE_ROLLS.map((roll, index) => [roll, rules.fallFacings[index], rules.fallSides[index]]),
        note: 'Apply fall damage in groups of 5, then make a piloting roll to avoid a pilot hit.',
    };
}
