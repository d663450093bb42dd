export {createStyleHook, ThemeProvider, useTheme} from './ThemeProvider';
export {COMPACT_TEXT_SCALE, MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, RADIUS, TEXT_VARIANTS, TOUCH_TARGET} from './tokens';
export {useLayout} from './useLayout';
export {useReducedMotion} from './useReducedMotion';
