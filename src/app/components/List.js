import {FlashList} from '@shopify/flash-list';
import {createContext, memo, useContext, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const NO_SCROLL_ANCHORING = {disabled: true};

/** Holds whether another screen lies over this one. The navigator provides it. */
export const ScreenCoverProvider = createContext(false);

export function useIsScreenCovered() {
    return useContext(ScreenCoverProvider);
}

/** Starts at `firstIndex`. FlashList's own `initialScrollIndex` leaves the rows after it at estimated offsets, where they overlap it. */
function PositionedList({listRef, firstIndex, isPaused, onViewableItemsChanged, ...props}) {
    const [isPositioned, setIsPositioned] = useState(firstIndex <= 0 || firstIndex >= props.data.length);

    // The scroll event shows the list. The promise, 200 ms later, does so when there was nothing to scroll.
    async function scrollToFirstIndex() {
        if (!isPositioned) {
            await listRef.current?.scrollToIndex({index: firstIndex, animated: false});
            setIsPositioned(true);
        }
    }

    return (
        <View style={[styles.container, !isPositioned && styles.hidden]}>
            <FlashList
                ref={listRef}
                onLoad={scrollToFirstIndex}
                onScroll={() => setIsPositioned(true)}
                onViewableItemsChanged={(change) => isPositioned && onViewableItemsChanged?.(change)}
                maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                {...props}
            />
        </View>
    );
}

/** FlashList measures its rows after each render, so it must not render while its screen is covered. */
const PausableList = memo(PositionedList, (previousProps, nextProps) => nextProps.isPaused);

/**
 * A FlashList that is unmounted while the navigator has its screen out of the layout, and returns at the same row. Left mounted, it
 * would measure every row as empty and mount them all.
 */
export function List({ref, initialIndex = 0, onLayout, ...props}) {
    const isCovered = useIsScreenCovered();
    const containerRef = useRef(null);
    const listRef = useRef(null);
    const [isOutOfLayout, setIsOutOfLayout] = useState(isCovered);
    const [firstIndex, setFirstIndex] = useState(initialIndex);
    useImperativeHandle(ref, () => listRef.current);

    useLayoutEffect(() => {
        if (isCovered) {
            const visibleIndex = listRef.current?.getFirstVisibleIndex();
            containerRef.current.measure((x, y, width, height) => {
                setIsOutOfLayout(!height);
                setFirstIndex((index) => visibleIndex ?? index);
            });
        } else {
            setIsOutOfLayout(false);
        }
    }, [isCovered]);

    return (
        <View ref={containerRef} collapsable={false} onLayout={onLayout} style={styles.container}>
            {!(isCovered && isOutOfLayout) && <PausableList listRef={listRef} firstIndex={firstIndex} isPaused={isCovered} {...props} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
    hidden: {opacity: 0, pointerEvents: 'none'},
});
