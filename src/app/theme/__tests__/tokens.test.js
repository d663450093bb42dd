import {differenceCiede2000, filterDeficiencyDeuter, filterDeficiencyProt, filterDeficiencyTrit, filterGrayscale, wcagContrast} from 'culori';
import {PALETTES} from 'app/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'secondary', 'accent', 'intact', 'damaged', 'destroyed'];
const SURFACE_COLORS = ['background', 'surface', 'raised'];
const TEXT_PAIRS = [
    ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
    ['onAccent', 'accent'],
    ['onToast', 'toast'],
    ['toastAction', 'toast'],
];
const STATE_PAIRS = [
    ['intact', 'damaged'],
    ['intact', 'destroyed'],
    ['damaged', 'destroyed'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (name, {colors, fills}) => {
    test.each(Object.keys(colors))('has a text contrast of at least 4.5 in the %s scheme', (scheme) => {
        expect(TEXT_PAIRS.filter(([text, surface]) => wcagContrast(colors[scheme][text], colors[scheme][surface]) < MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test.each(Object.keys(fills))('has a text contrast of at least 4.5 on the %s fill', (state) => {
        expect(wcagContrast(fills[state].text, fills[state].fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each([
        ['protanopia', filterDeficiencyProt(1), 20],
        ['deuteranopia', filterDeficiencyDeuter(1), 20],
        ['tritanopia', filterDeficiencyTrit(1), 20],
        ['grayscale', filterGrayscale(1), 15],
    ])('keeps the state fills apart under %s', (deficiency, simulateVision, minDistance) => {
        const distances = STATE_PAIRS.map((states) => differenceCiede2000()(...states.map((state) => simulateVision(fills[state].fill))));
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(minDistance);
    });
});
