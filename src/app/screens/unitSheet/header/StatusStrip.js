import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {Badge, Button, Icon, IconButton, SectionLabel, Text, Touchable} from 'app/components';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {createStyleHook, RADIUS, TOUCH_TARGET} from 'app/theme';
import {getDueRolls} from 'core/rules/dueRolls';
import {getUnitStatus} from 'core/rules/status';
import {dismissRolls} from 'core/sheet';
import {TablesDialog} from '../tables/TablesDialog';
import {formatRollTitle, RollDialog} from './RollDialog';

function selectStatus(sheet, rules) {
    const {turn, isProne, isShutDown} = sheet.unit;
    return {
        turn,
        cause: getUnitStatus(sheet).cause,
        markers: [isProne && 'Prone', isShutDown && 'Shut down', sheet.pilot.isUnconscious && 'Unconscious'].filter(Boolean),
        rolls: getDueRolls(sheet, rules),
    };
}

const RollChip = memo(function RollChip({roll, onShowCriticals}) {
    const styles = useStyles();
    const {showDialog} = useDialog();
    const {performAction} = useCommands();
    const title = formatRollTitle(roll);
    const openRoll = () => (roll.kind === 'critical' ? onShowCriticals(roll.locationCode) : showDialog(<RollDialog roll={roll} />));
    return (
        <View style={styles.roll}>
            <View style={styles.rollOutline} />
            <Touchable testID="due-roll" label={`${title}, ${roll.reason}`} onPress={openRoll} style={styles.rollBody}>
                <Text variant="label" color="damaged" scale={0.95}>
                    {title}
                </Text>
                <Text variant="caption" scale={0.88}>
                    {roll.reason}
                </Text>
            </Touchable>
            <IconButton
                testID="dismiss-roll"
                icon="close"
                color="secondary"
                size={16}
                label={`Dismiss ${title}, ${roll.reason}`}
                onPress={() => performAction(dismissRolls, {rollIds: [roll.id]})}
            />
        </View>
    );
}, isEqual);

function StatusItems({onShowCriticals}) {
    const styles = useStyles();
    const {performAction} = useCommands();
    const {turn, cause, markers, rolls} = useSheetValue(selectStatus);
    // The key scrolls the strip back to its start when a new roll arrives there.
    return (
        <ScrollView key={rolls[0]?.id} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.items}>
            {rolls.length === 0 && <SectionLabel isCompact>{`Turn ${turn}`}</SectionLabel>}
            {cause !== null && <Badge testID="destroyed-badge" state="destroyed">{`Destroyed: ${cause}`}</Badge>}
            {rolls.map((roll) => (
                <RollChip key={roll.id} roll={roll} onShowCriticals={onShowCriticals} />
            ))}
            {rolls.length > 2 && (
                <Button title="Dismiss all" variant="plain" isCompact onPress={() => performAction(dismissRolls, {rollIds: rolls.map(({id}) => id)})} />
            )}
            {markers.map((marker) => (
                <Badge key={marker} state="damaged">
                    {marker}
                </Badge>
            ))}
        </ScrollView>
    );
}

/** The turn, the unit's markers and the rolls that are due. */
export const StatusStrip = memo(function StatusStrip({onShowCriticals}) {
    const styles = useStyles();
    const {showDialog} = useDialog();
    return (
        <View style={styles.strip}>
            <StatusItems onShowCriticals={onShowCriticals} />
            <Touchable testID="tables-button" label="Tables" onPress={() => showDialog(<TablesDialog />)} style={styles.tables}>
                <Icon name="dice" color="accent" size={20} />
                <Text variant="tag" color="accent" scale={0.92}>
                    Tables
                </Text>
            </Touchable>
        </View>
    );
});

const useStyles = createStyleHook(({colors}) => ({
    strip: {flex: 1, height: TOUCH_TARGET, flexDirection: 'row'},
    items: {alignItems: 'center', gap: 6, paddingHorizontal: 12},
    roll: {flexDirection: 'row', height: TOUCH_TARGET},
    rollOutline: {position: 'absolute', top: 3, bottom: 3, left: 0, right: 4, borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.damaged},
    rollBody: {minWidth: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 10},
    tables: {width: 56, alignItems: 'center', justifyContent: 'center'},
}));
