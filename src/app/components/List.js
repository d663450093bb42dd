import {FlashList} from '@shopify/flash-list';
import {createContext, memo, useContext, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const NO_SCROLL_ANCHORING = {disabled: true};

/** Holds whether another screen lies over this one. The navigator provides it. */
export const ScreenCoverProvider = createContext(false);

export function useIsScreenCovered() {
    return useContext(ScreenCoverProvider);
}

/** FlashList measures its rows after each render, so it must not render while its screen is covered. */
const PausableList = memo(
    function PausableList({isPaused, ...props}) {
        return <FlashList {...props} />;
    },
    (previousProps, nextProps) => nextProps.isPaused,
);

/**
 * A FlashList that is unmounted while the navigator has its screen out of the layout, and returns at the same row. Left mounted, it
 * would measure every row as empty and mount them all.
 */
export function List({ref, initialScrollIndex = 0, onLayout, ...props}) {
    const isCovered = useIsScreenCovered();
    const containerRef = useRef(null);
    const listRef = useRef(null);
    const [isOutOfLayout, setIsOutOfLayout] = useState(isCovered);
    const [firstIndex, setFirstIndex] = useState(initialScrollIndex);
    useImperativeHandle(ref, () => listRef.current);

    useLayoutEffect(() => {
        if (isCovered) {
            const visibleIndex = listRef.current?.getFirstVisibleIndex();
            containerRef.current.measure((x, y, width, height) => {
                setIsOutOfLayout(!height);
                setFirstIndex((index) => (height ? index : (visibleIndex ?? index)));
            });
        } else {
            setIsOutOfLayout(false);
        }
    }, [isCovered]);

    return (
        <View ref={containerRef} collapsable={false} onLayout={onLayout} style={styles.container}>
            {!(isCovered && isOutOfLayout) && (
                <PausableList
                    isPaused={isCovered}
                    ref={listRef}
                    initialScrollIndex={firstIndex > 0 && firstIndex < props.data.length ? firstIndex : undefined}
                    maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    {...props}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
});
