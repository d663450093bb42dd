import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {View} from 'react-native';
import {Badge, IconButton, Row, Text} from 'app/components';
import {MenuDialog} from 'app/dialogs';
import {useCommands, useDialog} from 'app/providers';
import {createStyleHook, RADIUS} from 'app/theme';
import {changeAmmoUses, toggleBinEmpty} from 'core/sheet';

export const AmmoRow = memo(function AmmoRow({bin: {id: binId, name, details, timesUsed, pendingUseCount, isEmpty, isDestroyed}}) {
    const styles = useStyles();
    const {showDialog} = useDialog();
    const {performAction} = useCommands();
    const changeUses = (difference) => performAction(changeAmmoUses, {binId, difference});
    const stateText = (isDestroyed && 'Destroyed') || (isEmpty && 'Empty');

    function showMenu() {
        const items = [
            {
                icon: isEmpty ? 'reset' : 'close',
                title: isEmpty ? 'Mark as not empty' : 'Mark empty',
                subtitle: 'Weapons skip an empty bin.',
                onPress: () => performAction(toggleBinEmpty, {binId}),
            },
            timesUsed > 0 && {icon: 'minus', title: 'Take back one use', subtitle: 'Or hold the row.', onPress: () => changeUses(-1)},
        ];
        showDialog(<MenuDialog title={name} subtitle={details} items={items} />);
    }

    return (
        <View style={styles.row}>
            <Row
                testID="ammo-row"
                title={name}
                titleColor={stateText ? 'secondary' : 'text'}
                subtitle={details}
                label={[name, details, `used ${timesUsed} times`, pendingUseCount > 0 && `${pendingUseCount} more at End turn`, stateText]
                    .filter(Boolean)
                    .join(', ')}
                onPress={() => changeUses(1)}
                onLongPress={() => changeUses(-1)}
                longPressLabel="Take back one use"
                style={styles.counter}>
                <View style={styles.values}>
                    {stateText && <Badge state={isDestroyed ? 'destroyed' : 'damaged'}>{stateText}</Badge>}
                    <View style={styles.pill}>
                        <Text variant="label" isCompact>{`used ×${timesUsed}`}</Text>
                        {pendingUseCount > 0 && <Text variant="label" color="accent" isCompact>{`+${pendingUseCount}`}</Text>}
                    </View>
                </View>
            </Row>
            <IconButton testID="ammo-menu-button" icon="more" color="secondary" size={20} label={`Menu for ${name}`} onPress={showMenu} style={styles.menu} />
        </View>
    );
}, isEqual);

const useStyles = createStyleHook(({colors}) => ({
    row: {flexDirection: 'row'},
    counter: {flex: 1, gap: 4, paddingRight: 0},
    values: {alignItems: 'flex-end', gap: 2},
    pill: {flexDirection: 'row', gap: 4, paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.pill, backgroundColor: colors.raised},
    menu: {height: 'auto'},
}));
