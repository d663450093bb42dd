import {StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Text} from './Text';

/** Calls `onStep(1)` or `onStep(-1)`. `label` names the value for a screen reader. */
export function Stepper({label, value, text = value, minimum, maximum, onStep, testID}) {
    return (
        <View style={styles.stepper}>
            <Button icon="minus" label={`Decrease ${label}`} isDisabled={value <= minimum} onPress={() => onStep(-1)} />
            <Text testID={testID} variant="title" align="center" isCompact aria-label={`${label} ${text}`} aria-live="polite" style={styles.value}>
                {text}
            </Text>
            <Button icon="plus" label={`Increase ${label}`} isDisabled={value >= maximum} onPress={() => onStep(1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center'},
    value: {minWidth: 48},
});
