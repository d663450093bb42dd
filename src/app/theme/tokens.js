/** The design tokens. Screens take every color and font from here. */

const STANDARD_FILLS = {
    intact: {fill: '#12A594', text: '#04110F'},
    damaged: {fill: '#FFB13D', text: '#1F1300'},
    destroyed: {fill: '#8E1245', text: '#FFFFFF'},
};

const HIGH_CONTRAST_FILLS = {
    intact: {fill: '#12A9A0', text: '#000000'},
    damaged: {fill: '#FFC247', text: '#000000'},
    destroyed: {fill: '#740033', text: '#FFFFFF'},
};

const DARK_COLORS = {
    background: '#121519',
    surface: '#1C2026',
    raised: '#282E37',
    border: '#39414C',
    text: '#ECEFF3',
    secondary: '#9AA4B2',
    accent: '#7FB2FF',
    onAccent: '#08162B',
    intact: '#3CCBB8',
    damaged: '#FFB13D',
    destroyed: '#FF7AA8',
    toast: '#ECEFF3',
    onToast: '#14181D',
    toastAction: '#1A54B0',
    scrim: '#000000A6',
};

const LIGHT_COLORS = {
    background: '#F3F5F8',
    surface: '#FFFFFF',
    raised: '#E8ECF1',
    border: '#D2D8E0',
    text: '#14181D',
    secondary: '#566170',
    accent: '#1F5FC4',
    onAccent: '#FFFFFF',
    intact: '#08756A',
    damaged: '#945200',
    destroyed: '#8E1245',
    toast: '#1C2026',
    onToast: '#ECEFF3',
    toastAction: '#7FB2FF',
    scrim: '#14181D80',
};

const HIGH_CONTRAST_DARK_COLORS = {
    ...DARK_COLORS,
    background: '#000000',
    surface: '#0D0F12',
    raised: '#262B33',
    border: '#8892A0',
    text: '#FFFFFF',
    secondary: '#D2D8E0',
    accent: '#A6CAFF',
    onAccent: '#000000',
    intact: '#5FE6D4',
    damaged: '#FFC247',
    destroyed: '#FFA3C4',
};

const HIGH_CONTRAST_LIGHT_COLORS = {
    ...LIGHT_COLORS,
    background: '#FFFFFF',
    raised: '#E1E6EC',
    border: '#566170',
    text: '#000000',
    secondary: '#2E353F',
    accent: '#0B3F94',
    intact: '#00524A',
    damaged: '#6B3A00',
    destroyed: '#740033',
};

/** By palette setting, then by scheme. `hasOutlines` draws a line around each armor plate. */
export const PALETTES = {
    standard: {fills: STANDARD_FILLS, hasOutlines: false, colors: {dark: DARK_COLORS, light: LIGHT_COLORS}},
    highContrast: {fills: HIGH_CONTRAST_FILLS, hasOutlines: true, colors: {dark: HIGH_CONTRAST_DARK_COLORS, light: HIGH_CONTRAST_LIGHT_COLORS}},
};

// One family for each weight. Never add `fontWeight`: Android would fall back to the system font.
const REGULAR_FONT = 'Barlow-Regular';
const SEMIBOLD_FONT = 'Barlow-SemiBold';
const DISPLAY_FONT = 'BarlowSemiCondensed-Bold';

export const TEXT_VARIANTS = {
    hero: {fontFamily: DISPLAY_FONT, fontSize: 56, lineHeight: 62},
    title: {fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 32},
    heading: {fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 24},
    number: {fontFamily: DISPLAY_FONT, fontSize: 17, lineHeight: 21},
    body: {fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 22},
    label: {fontFamily: SEMIBOLD_FONT, fontSize: 15, lineHeight: 19},
    caption: {fontFamily: REGULAR_FONT, fontSize: 13, lineHeight: 17},
    tag: {fontFamily: SEMIBOLD_FONT, fontSize: 12, lineHeight: 15},
    section: {fontFamily: SEMIBOLD_FONT, fontSize: 12, lineHeight: 15, letterSpacing: 0.8, textTransform: 'uppercase'},
};

export const RADIUS = {small: 6, control: 10, card: 12, sheet: 20, pill: 999};
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 680;

export const MAX_TEXT_SCALE = 2;
/** Text inside a control of fixed size, such as a tab, grows only this far. From this scale on, dense layouts give way to lists. */
export const COMPACT_TEXT_SCALE = 1.3;
