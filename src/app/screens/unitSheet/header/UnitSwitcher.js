import isEqual from 'fast-deep-equal';
import {memo, useCallback, useMemo, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Icon, Silhouette, Text, Touchable} from 'app/components';
import {useCommands, useSheetValue, useStoreValue} from 'app/providers';
import {describeDamage} from 'app/text/summaries';
import {createStyleHook, RADIUS, TOUCH_TARGET, useReducedMotion} from 'app/theme';
import {getWaitingTurn} from 'core/store/summaries';

const SIDE_MARGIN = 6;
const MAX_CHIP_WIDTH = 150;
const MAX_SCROLLING_CHIP_WIDTH = 108;
const FITTED_CHIP_COUNT = 4;
// With more units, part of a fifth chip shows that the row scrolls.
const SCROLLING_CHIP_COUNT = 4.2;
const NAME_INSET = 30;
const CHARACTER_WIDTH = 6.5;

function getChipWidth(listWidth, chipCount) {
    return chipCount > FITTED_CHIP_COUNT
        ? Math.min(MAX_SCROLLING_CHIP_WIDTH, listWidth / SCROLLING_CHIP_COUNT)
        : Math.min(MAX_CHIP_WIDTH, listWidth / chipCount);
}

/** Shortens the leading words of a name that would be cut off, so that "Long Range Walker" reads "L.R. Walker". */
function abbreviateName(name, chipWidth) {
    const words = name.split(/\s+/);
    const isFitting = name.length * CHARACTER_WIDTH <= chipWidth - NAME_INSET;
    return isFitting || words.length > 3
        ? name
        : `${words
              .slice(0, -1)
              .map(([initial]) => `${initial}.`)
              .join('')} ${words.at(-1)}`.trim();
}

const UnitChip = memo(function UnitChip({summary, index, width, isSelected, hasEndedTurn, onSelect}) {
    const styles = useStyles();
    const {name, nickname, chassis, model, copySuffix, status} = summary;
    const stateText = status.isDestroyed ? 'destroyed' : describeDamage(summary);
    const textColor = status.isDestroyed ? 'destroyed' : 'text';
    const detailColor = isSelected ? 'onAccent' : 'secondary';
    return (
        <Touchable
            testID="unit-chip"
            role="tab"
            label={[name, stateText, hasEndedTurn && 'turn ended'].filter(Boolean).join(', ')}
            isSelected={isSelected}
            onPress={() => onSelect(summary.id, index)}
            style={[styles.target, {width}]}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <View style={styles.figure}>
                    {status.isDestroyed ? (
                        <Icon name="close" color="destroyed" size={18} />
                    ) : (
                        <Silhouette configuration={summary.configuration} locationStates={summary.locationStates} height={19} />
                    )}
                </View>
                <View style={styles.names}>
                    <Text variant="number" color={isSelected ? 'onAccent' : textColor} scale={0.77} numberOfLines={1}>
                        {nickname || abbreviateName(chassis, width)}
                    </Text>
                    <View style={styles.detailRow}>
                        <Text variant="tag" color={detailColor} scale={0.92} numberOfLines={1} style={styles.model}>
                            {model}
                        </Text>
                        {copySuffix !== '' && (
                            <Text variant="tag" color={detailColor} scale={0.92}>
                                {copySuffix}
                            </Text>
                        )}
                    </View>
                </View>
            </View>
            {hasEndedTurn && (
                <View style={styles.endedMark}>
                    <Icon name="check" color="surface" size={12} />
                </View>
            )}
        </Touchable>
    );
});

/** Heat and movement change often, and no chip shows them. */
function hasSameChips(first, second) {
    const getChipFields = ({heat, movement, ...fields}) => fields;
    const isSameChip = (summary, index) => summary === second[index] || isEqual(getChipFields(summary), getChipFields(second[index]));
    return first === second || (first.length === second.length && first.every(isSameChip));
}

/** Chips have one fixed width, so FlatList can start at the open unit and mount only its neighbors, without measuring. */
export function UnitSwitcher({width}) {
    const styles = useStyles();
    const {runCommand} = useCommands();
    const summaries = useStoreValue((state) => state.summaries, {isSameValue: hasSameChips});
    const unitId = useSheetValue(({unit}) => unit.id);
    const waitingTurn = useMemo(() => getWaitingTurn(summaries), [summaries]);
    const listRef = useRef(null);
    const isMotionReduced = useReducedMotion();

    // Centering the chosen chip brings the next unit within reach.
    const openUnit = useCallback(
        (unitIdToOpen, index) => {
            runCommand((store) => store.openUnit(unitIdToOpen));
            listRef.current.scrollToIndex({index, viewPosition: 0.5, animated: !isMotionReduced});
        },
        [runCommand, isMotionReduced],
    );

    const listWidth = width - 2 * SIDE_MARGIN;
    const chipWidth = getChipWidth(listWidth, summaries.length);
    const visibleCount = Math.max(FITTED_CHIP_COUNT, Math.floor(listWidth / chipWidth));
    const [initialIndex] = useState(() => {
        const selectedIndex = summaries.findIndex(({id}) => id === unitId);
        return selectedIndex < visibleCount ? 0 : Math.min(selectedIndex - 1, summaries.length - visibleCount);
    });

    return (
        <View role="tablist" aria-label="Units" style={[styles.switcher, {width: listWidth}]}>
            <FlatList
                ref={listRef}
                horizontal
                data={summaries}
                keyExtractor={({id}) => id}
                getItemLayout={(data, index) => ({index, length: chipWidth, offset: index * chipWidth})}
                initialScrollIndex={initialIndex}
                initialNumToRender={visibleCount + 1}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                renderItem={({item, index}) => (
                    <UnitChip
                        summary={item}
                        index={index}
                        width={chipWidth}
                        isSelected={item.id === unitId}
                        hasEndedTurn={item.turn === waitingTurn && !item.status.isDestroyed}
                        onSelect={openUnit}
                    />
                )}
            />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    switcher: {height: TOUCH_TARGET, marginHorizontal: SIDE_MARGIN},
    target: {height: TOUCH_TARGET, paddingHorizontal: 2, paddingVertical: 3},
    chip: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        paddingLeft: 3,
        paddingRight: 2,
        borderRadius: RADIUS.control,
        backgroundColor: colors.raised,
    },
    selectedChip: {backgroundColor: colors.accent},
    figure: {width: 22, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control - 3, backgroundColor: colors.surface},
    names: {flex: 1},
    detailRow: {flexDirection: 'row', gap: 2},
    model: {flexShrink: 1},
    endedMark: {position: 'absolute', top: 0, right: 0, padding: 1, borderRadius: RADIUS.pill, backgroundColor: colors.intact},
}));
