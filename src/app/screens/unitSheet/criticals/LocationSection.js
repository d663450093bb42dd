import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {View} from 'react-native';
import {Badge, Card, IconButton, SectionLabel, Text, Touchable} from 'app/components';
import {useSheetValue} from 'app/providers';
import {createStyleHook, TOUCH_TARGET, useTheme} from 'app/theme';
import {selectSection} from './selectSection';

const GROUP_SIZE = 6;
const GROUP_TITLES = ['Upper (1–3)', 'Lower (4–6)'];
const MAX_ONE_LINE_LENGTH = 18;

const Slot = memo(function Slot({slot: {id, index, state, name, note}, groupName, onToggle}) {
    const styles = useStyles();
    const {fills, textScale, isLargeText} = useTheme();
    const number = (index % GROUP_SIZE) + 1;
    const color = {unhittable: 'secondary', working: 'text', hit: fills.destroyed.text, disabled: 'destroyed'}[state];
    const detailColor = state === 'working' ? 'secondary' : color;
    // A slot keeps its height when a note appears, so a long name then gives up its second line.
    const isLongName = !isLargeText && name.length > MAX_ONE_LINE_LENGTH;
    return (
        <Touchable
            testID={`slot-${id}`}
            role="checkbox"
            label={[`${groupName} ${number}`, name, note].filter(Boolean).join(', ')}
            isChecked={state === 'hit'}
            isDisabled={state === 'unhittable'}
            onPress={() => onToggle(id)}
            style={[styles.slot, number > 1 && styles.dividedSlot, state === 'hit' && styles.hitSlot]}>
            <Text variant="number" color={detailColor} align="center" scale={0.9 * textScale} style={styles.number}>
                {number}
            </Text>
            <View style={styles.names}>
                <Text
                    variant={state === 'unhittable' ? 'body' : 'label'}
                    color={color}
                    scale={(isLongName || state === 'unhittable' ? 0.88 : 1) * textScale}
                    isStruck={state === 'hit' || state === 'disabled'}
                    numberOfLines={note === '' || isLargeText ? 2 : 1}>
                    {name}
                </Text>
                {note !== '' && (
                    <Text variant="tag" color={detailColor} scale={0.92 * textScale} numberOfLines={1}>
                        {note}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}, isEqual);

/** Twelve slots stand in two columns, so that a whole location is on screen at once. */
export const LocationSection = memo(function LocationSection({code, minHeight, handlers}) {
    const styles = useStyles();
    const {name, badge, slots} = useSheetValue((sheet, rules) => selectSection(sheet, code, rules));
    const groups = [slots.slice(0, GROUP_SIZE), slots.slice(GROUP_SIZE)].filter((group) => group.length > 0);
    const hasTwoGroups = groups.length > 1;
    return (
        <View style={[styles.section, {minHeight}]}>
            <View style={styles.titleRow}>
                <Text variant="heading" role="heading" isCompact numberOfLines={1} style={styles.title}>
                    {name}
                </Text>
                <Badge state={badge.state}>{badge.text}</Badge>
                <IconButton
                    testID={`location-menu-${code}`}
                    icon="more"
                    color="secondary"
                    label={`${name}: blown off or explosion`}
                    onPress={() => handlers.onShowMenu(code)}
                />
            </View>
            <View style={styles.groups}>
                {groups.map((group, groupIndex) => (
                    <Card key={groupIndex} style={styles.group}>
                        {hasTwoGroups && (
                            <SectionLabel isCompact style={styles.groupTitle}>
                                {GROUP_TITLES[groupIndex]}
                            </SectionLabel>
                        )}
                        {group.map((slot) => (
                            <Slot
                                key={slot.index}
                                slot={slot}
                                groupName={hasTwoGroups ? `${name}, ${GROUP_TITLES[groupIndex]},` : name}
                                onToggle={handlers.onToggleSlot}
                            />
                        ))}
                    </Card>
                ))}
            </View>
        </View>
    );
});

const useStyles = createStyleHook(({colors, fills, textScale, isLargeText}) => ({
    section: {paddingBottom: 8},
    titleRow: {flexDirection: 'row', alignItems: 'center', paddingLeft: 12},
    title: {flex: 1},
    groups: {flexDirection: isLargeText ? 'column' : 'row', gap: 6, paddingHorizontal: 12},
    group: isLargeText ? {} : {flex: 1},
    groupTitle: {paddingHorizontal: 10, paddingVertical: 3, backgroundColor: colors.raised},
    slot: {minHeight: TOUCH_TARGET * textScale, flexDirection: 'row', alignItems: 'center', paddingRight: 4},
    dividedSlot: {borderTopWidth: 1, borderColor: colors.border},
    hitSlot: {backgroundColor: fills.destroyed.fill},
    number: {width: 28 * textScale},
    names: {flex: 1},
}));
