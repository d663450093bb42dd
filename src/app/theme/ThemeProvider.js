import {createContext, useContext, useEffect, useMemo} from 'react';
import {Appearance, StatusBar, StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {COMPACT_TEXT_SCALE, MAX_TEXT_SCALE, PALETTES} from './tokens';

const ThemeContext = createContext(null);

export function ThemeProvider({theme: themeSetting, palette, textScale: textScaleSetting, children}) {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
    const textScale = Math.min(MAX_TEXT_SCALE, Number(textScaleSetting) * useWindowDimensions().fontScale);

    // The keyboard, the picker and the system bars follow this.
    useEffect(() => {
        Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
    }, [themeSetting]);

    const theme = useMemo(() => {
        const {colors, ...paletteValues} = PALETTES[palette];
        return {...paletteValues, colors: colors[scheme], scheme, textScale, isLargeText: textScale > COMPACT_TEXT_SCALE};
    }, [palette, scheme, textScale]);

    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeContext>
    );
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)`, built once for each theme. */
export function createStyleHook(getStyles) {
    const stylesByTheme = new WeakMap();
    return function useStyles() {
        const theme = useTheme();
        if (!stylesByTheme.has(theme)) {
            stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
        }
        return stylesByTheme.get(theme);
    };
}
