import {useWindowDimensions} from 'react-native';

const TWO_COLUMN_WIDTH = 720;
const SHORT_HEIGHT = 500;

/** `isWide` from the width of a tablet on; `isShort` for a phone in landscape. */
export function useLayout() {
    const {width, height} = useWindowDimensions();
    return {width, height, isWide: width >= TWO_COLUMN_WIDTH, isShort: height < SHORT_HEIGHT};
}
