import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, List, Option, Text} from 'app/components';
import {useSheetValue} from 'app/providers';
import {useLayout, useTheme} from 'app/theme';
import {LOCATION_CODES} from 'core/rules/locations';
import {getLocationAbbreviation, getLocationName} from 'core/rules/names';
import {getBoxState, getSystems} from 'core/rules/status';
import {useMeasuredSize} from '../useMeasuredSize';
import {LocationSection} from './LocationSection';
import {useCriticalHandlers} from './useCriticalHandlers';

const MIN_HEIGHT_FOR_FIXED_SYSTEMS = 760;
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 25, minimumViewTime: 0};

function selectChips({unit: {configuration}, locations}) {
    return LOCATION_CODES.filter((code) => code in locations).map((code) => ({
        code,
        title: getLocationAbbreviation(code, configuration),
        label: getLocationName(code, configuration),
    }));
}

function selectSystems(sheet, rules) {
    return Object.values(getSystems(sheet, rules))
        .filter(({components}) => components.length > 0)
        .map(({name, hitCount, hitLimit}) => ({name, hitCount, hitLimit}));
}

function SystemHits() {
    const systems = useSheetValue(selectSystems);
    return (
        systems.length > 0 && (
            <Card style={styles.systems}>
                {systems.map(({name, hitCount, hitLimit}) => (
                    <View key={name} accessible aria-label={`${name} ${hitCount} of ${hitLimit}`} style={styles.system}>
                        <Text variant="caption" color="secondary">
                            {name}
                        </Text>
                        <Text variant="label" color={hitCount === 0 ? 'text' : getBoxState(hitLimit - hitCount, hitLimit)}>{`${hitCount} of ${hitLimit}`}</Text>
                    </View>
                ))}
            </Card>
        )
    );
}

/** `focus` is `{code}`, the location to show; `onFocus` asks for another. */
export const CriticalsTab = memo(function CriticalsTab({focus, onFocus}) {
    const listRef = useRef(null);
    const handlers = useCriticalHandlers();
    const chips = useSheetValue(selectChips);
    const [size, onLayout] = useMeasuredSize('criticals');
    const {isLargeText} = useTheme();
    const hasFixedSystems = useLayout().height >= MIN_HEIGHT_FOR_FIXED_SYSTEMS && !isLargeText;
    const focusIndex = Math.max(
        0,
        chips.findIndex(({code}) => code === focus.code),
    );
    const [visibleIndex, setVisibleIndex] = useState(focusIndex);
    const shownFocusRef = useRef(focus);

    useEffect(() => {
        if (shownFocusRef.current !== focus) {
            shownFocusRef.current = focus;
            setVisibleIndex(focusIndex);
            listRef.current.scrollToIndex({index: focusIndex, animated: false});
        }
    }, [focus, focusIndex]);

    const focusLocation = useCallback((code) => onFocus({code}), [onFocus]);
    const followScroll = useCallback(({viewableItems}) => viewableItems.length > 0 && setVisibleIndex(Math.min(...viewableItems.map(({index}) => index))), []);
    // The last section fills the list, so that it can reach the top. scrollToIndex would not scroll into a footer.
    const renderSection = useCallback(
        ({item, index}) => <LocationSection code={item.code} minHeight={index === chips.length - 1 ? size.height : 0} handlers={handlers} />,
        [chips, size, handlers],
    );

    return (
        <>
            <View role="radiogroup" aria-label="Location" style={styles.chips}>
                {chips.map(({code, title, label}, index) => (
                    <Option
                        key={code}
                        testID={`criticals-location-${code}`}
                        value={code}
                        title={title}
                        label={label}
                        isSelected={index === visibleIndex}
                        onSelect={focusLocation}
                    />
                ))}
            </View>
            {hasFixedSystems && <SystemHits />}
            <List
                onLayout={onLayout}
                ref={listRef}
                data={chips}
                keyExtractor={({code}) => code}
                renderItem={renderSection}
                initialIndex={focusIndex}
                drawDistance={0}
                viewabilityConfig={VIEWABILITY_CONFIG}
                onViewableItemsChanged={followScroll}
                ListHeaderComponent={hasFixedSystems ? null : SystemHits}
            />
        </>
    );
});

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', gap: 2, paddingHorizontal: 6, paddingTop: 8, paddingBottom: 2},
    systems: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 12, marginTop: 6, paddingHorizontal: 12, paddingVertical: 5, columnGap: 12},
    system: {flexGrow: 1},
});
