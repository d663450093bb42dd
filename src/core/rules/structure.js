import {isLeg} from './locations';

const HEAD_STRUCTURE = 3;

// The 10 and 15 ton rows serve only the limbs of FrankenMeks.
const STRUCTURE_BY_TONS = {
    10: {centerTorso: 4, sideTorso: 3, arm: 1, leg: 2},
    15: {centerTorso: 5, sideTorso: 4, arm: 2, leg: 3},
    20: {centerTorso: 6, sideTorso: 5, arm: 3, leg: 4},
    25: {centerTorso: 8, sideTorso: 6, arm: 4, leg: 6},
    30: {centerTorso: 10, sideTorso: 7, arm: 5, leg: 7},
    35: {centerTorso: 11, sideTorso: 8, arm: 6, leg: 8},
    40: {centerTorso: 12, sideTorso: 10, arm: 6, leg: 10},
    45: {centerTorso: 14, sideTorso: 11, arm: 7, leg: 11},
    50: {centerTorso: 16, sideTorso: 12, arm: 8, leg: 12},
    55: {centerTorso: 18, sideTorso: 13, arm: 9, leg: 13},
    60: {centerTorso: 20, sideTorso: 14, arm: 10, leg: 14},
    65: {centerTorso: 21, sideTorso: 15, arm: 10, leg: 15},
    70: {centerTorso: 22, sideTorso: 15, arm: 11, leg: 15},
    75: {centerTorso: 23, sideTorso: 16, arm: 12, leg: 16},
    80: {centerTorso: 25, sideTorso: 17, arm: 13, leg: 17},
    85: {centerTorso: 27, sideTorso: 18, arm: 14, leg: 18},
    90: {centerTorso: 29, sideTorso: 19, arm: 15, leg: 19},
    95: {centerTorso: 30, sideTorso: 20, arm: 16, leg: 20},
    100: {centerTorso: 31, sideTorso: 21, arm: 17, leg: 21},
};

export function hasStructureRow(tons) {
    return tons in STRUCTURE_BY_TONS;
}

/** Returns the internal structure points of the front location `code`. `tons` must satisfy `hasStructureRow`. */
export function getStructurePoints(tons, code, configuration) {
    const row = STRUCTURE_BY_TONS[tons];
    switch (code) {
        case 'HD':
            return HEAD_STRUCTURE;
        case 'CT':
            return row.centerTorso;
        case 'LT':
        case 'RT':
            return row.sideTorso;
        default:
            return isLeg(code, configuration) ? row.leg : row.arm;
    }
}
