import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'app/theme';

/** Plates on a 60 × 64 grid. */
const BODY_PATHS = {
    HD: 'M26 0h8l3 3v7H23V3z',
    CT: 'M24 12h12l2 2v18l-5 5h-6l-5-5V14z',
    LT: 'M15 9h5v23h-5l-4-4V13z',
    RT: 'M45 9h-5v23h5l4-4V13z',
};
const ARM_PATHS = {LA: 'M5 12h4v25l-2 2H2l-2-2V17z', RA: 'M55 12h-4v25l2 2h5l2-2V17z'};
const LEG_PATHS = {LL: 'M17 39h10v25H12v-4l3-3V41z', RL: 'M43 39H33v25h15v-4l-3-3V41z'};

const PLATE_PATHS = {
    biped: {...BODY_PATHS, ...ARM_PATHS, ...LEG_PATHS},
    quad: {...BODY_PATHS, LA: 'M5 20h4v44H0V25z', RA: 'M55 20h-4v44h9V25z', LL: 'M16 36h6l3 3v19H13V39z', RL: 'M44 36h-6l-3 3v19h12V39z'},
    tripod: {...BODY_PATHS, ...ARM_PATHS, LL: 'M13 39h9v21H8v-4l3-3V41z', RL: 'M47 39h-9v21h14v-4l-3-3V41z', CL: 'M26 39h8l2 2v23H24V41z'},
};

/** A small figure of a unit, colored by `locationStates`; plain without them. */
export const Silhouette = memo(function Silhouette({configuration = 'biped', locationStates, height}) {
    const {colors, fills} = useTheme();
    const pathsByColor = {};
    for (const [code, path] of Object.entries(PLATE_PATHS[configuration])) {
        const color = locationStates ? fills[locationStates[code]].fill : colors.border;
        pathsByColor[color] = (pathsByColor[color] ?? '') + path;
    }
    return (
        <Svg width={(height * 60) / 64} height={height} viewBox="0 0 60 64" aria-hidden>
            {Object.entries(pathsByColor).map(([color, path]) => (
                <Path key={color} d={path} fill={color} />
            ))}
        </Svg>
    );
});

const LOGO_STATES = {...Object.fromEntries(Object.keys(PLATE_PATHS.biped).map((code) => [code, 'intact'])), CT: 'damaged'};

export function Logo({height}) {
    return <Silhouette locationStates={LOGO_STATES} height={height} />;
}
