import {useState} from 'react';
import {View} from 'react-native';
import {Button, Text, Touchable} from 'app/components';
import {useDialog} from 'app/providers';
import {createStyleHook, RADIUS, useLayout} from 'app/theme';
import {Dialog, FOOTER_BUTTON_STYLE} from './Dialog';

const MAX_DIGIT_COUNT = 4;
const PORTRAIT_KEY_ROWS = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
];
const LANDSCAPE_KEY_ROWS = [['1', '2', '3', '4', '5', '6', '7', '8', '9']];

/** Asks for a whole number from 1 to 9999. The first key replaces `suggestedValue`. */
export function KeypadDialog({title, subtitle, confirmTitle, suggestedValue = null, onConfirm}) {
    const styles = useStyles();
    const {closeDialog} = useDialog();
    const {isShort} = useLayout();
    const [digits, setDigits] = useState(null);
    const value = Number(digits ?? suggestedValue);

    function confirmValue() {
        closeDialog();
        onConfirm(value);
    }

    const appendDigit = (digit) => setDigits((previous) => String(Number(`${previous ?? ''}${digit}`.slice(0, MAX_DIGIT_COUNT))));
    const renderKey = (digit) => (
        <Touchable key={digit} testID={`keypad-${digit}`} label={digit} onPress={() => appendDigit(digit)} style={styles.key}>
            <Text variant="title" isCompact>
                {digit}
            </Text>
        </Touchable>
    );

    const footer = (
        <Button testID="keypad-confirm" title={confirmTitle} variant="primary" isDisabled={value === 0} onPress={confirmValue} style={FOOTER_BUTTON_STYLE} />
    );
    return (
        <Dialog title={title} subtitle={subtitle} footer={footer}>
            <Text variant={isShort ? 'title' : 'hero'} color={value === 0 ? 'secondary' : 'text'} align="center" isCompact aria-live="polite">
                {value}
            </Text>
            <View style={styles.keys}>
                {(isShort ? LANDSCAPE_KEY_ROWS : PORTRAIT_KEY_ROWS).map((row) => (
                    <View key={row[0]} style={styles.keyRow}>
                        {row.map(renderKey)}
                    </View>
                ))}
                <View style={styles.keyRow}>
                    <Button title="Clear" isCompact onPress={() => setDigits('')} style={styles.key} />
                    {renderKey('0')}
                    <Button icon="erase" label="Delete last digit" onPress={() => setDigits(String(value).slice(0, -1))} style={styles.key} />
                </View>
            </View>
        </Dialog>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    keys: {gap: 6},
    keyRow: {flexDirection: 'row', gap: 6},
    key: {
        flex: 1,
        minHeight: 52,
        paddingHorizontal: 0,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: colors.raised,
    },
}));
