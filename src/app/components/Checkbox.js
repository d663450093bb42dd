import {View} from 'react-native';
import {createStyleHook, RADIUS} from 'app/theme';
import {Icon} from './Icon';
import {Row} from './Row';

/** The mark alone. The row around it is the control. */
export function CheckMark({isChecked, isDisabled = false}) {
    const styles = useStyles();
    return (
        <View style={[styles.box, isChecked && styles.checked, isDisabled && styles.disabled]}>
            {isChecked && <Icon name="check" color="onAccent" size={18} />}
        </View>
    );
}

export function CheckboxRow({isChecked, ...props}) {
    return (
        <Row role="checkbox" isChecked={isChecked} {...props}>
            <CheckMark isChecked={isChecked} />
        </Row>
    );
}

export function RadioRow({isChecked, ...props}) {
    const styles = useStyles();
    return (
        <Row role="radio" isChecked={isChecked} {...props}>
            <View style={[styles.box, styles.radio, isChecked && styles.selectedRadio]} />
        </Row>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    box: {width: 26, height: 26, borderRadius: RADIUS.small, borderWidth: 2, borderColor: colors.secondary, alignItems: 'center', justifyContent: 'center'},
    checked: {backgroundColor: colors.accent, borderColor: colors.accent},
    disabled: {borderColor: colors.border},
    radio: {borderRadius: RADIUS.pill},
    selectedRadio: {borderWidth: 8, borderColor: colors.accent},
}));
