import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'app/theme';

/** Strokes on a 24 × 24 grid. */
const ICON_PATHS = {
    archive: 'M4 8v11h16V8M3 4h18v4H3zM10 12h4',
    back: 'M15 5l-7 7 7 7',
    check: 'M5 12.5l4.5 4.5L19 7.5',
    close: 'M6 6l12 12M18 6L6 18',
    copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
    dice: 'M7 4h10a3 3 0 013 3v10a3 3 0 01-3 3H7a3 3 0 01-3-3V7a3 3 0 013-3zM8.5 8.5v.1M15.5 8.5v.1M12 12v.1M8.5 15.5v.1M15.5 15.5v.1',
    down: 'M12 5v14M6 13l6 6 6-6',
    edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
    erase: 'M9 5h12v14H9l-6-7zM12.5 9.5l5 5M17.5 9.5l-5 5',
    explosion: 'M12 3l2 5 5-2.5-2 5.5 4.5 2.5-5 1.5 1 5.5-5.5-3-4.5 3.5v-5.5L2.5 13 7 10.5 5.5 5 10 8z',
    export: 'M12 15V4M7.5 8.5L12 4l4.5 4.5M4 15v5h16v-5',
    forward: 'M9 5l7 7-7 7',
    history: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3.5 2',
    import: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M4 15v5h16v-5',
    info: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 11v5.5M12 7.5v.1',
    minus: 'M6 12h12',
    more: 'M12 4.5a.5 .5 0 100 1 .5 .5 0 000-1zM12 11.5a.5 .5 0 100 1 .5 .5 0 000-1zM12 18.5a.5 .5 0 100 1 .5 .5 0 000-1z',
    plus: 'M6 12h12M12 6v12',
    repeat: 'M4 11V9a3 3 0 013-3h12M16 3l3 3-3 3M20 13v2a3 3 0 01-3 3H5M8 21l-3-3 3-3',
    reset: 'M4.5 13a7.6 7.6 0 102-6L4 9.5M4 4.5v5h5',
    search: 'M11 4a7 7 0 100 14 7 7 0 000-14zM16 16l4.5 4.5',
    settings: 'M4 8h16M4 16h16M15 5v6M9 13v6',
    target: 'M12 5a7 7 0 100 14 7 7 0 000-14zM12 2v6M12 16v6M2 12h6M16 12h6',
    top: 'M12 20V9M6 14l6-6 6 6M5 4h14',
    trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
    undo: 'M9 5L4 10l5 5M4 10h11a5 5 0 010 10h-4',
    up: 'M12 19V5M6 11l6-6 6 6',
    warning: 'M12 4l9.5 16h-19zM12 10v4.5M12 17.2v.1',
};

/** `color` is the name of a theme color, or a color value. */
export const Icon = memo(function Icon({name, color = 'text', size = 22}) {
    const {colors} = useTheme();
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
            <Path d={ICON_PATHS[name]} fill="none" stroke={colors[color] ?? color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
        </Svg>
    );
});
