import {TextInput, View} from 'react-native';
import {createStyleHook, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {getFontStyle} from './Text';

export function TextField({label, icon, value, onChangeText, ...props}) {
    const styles = useStyles();
    const {colors, textScale} = useTheme();
    const {fontFamily, fontSize} = getFontStyle('body', textScale);
    return (
        <View style={styles.field}>
            {icon && <Icon name={icon} color="secondary" size={20} />}
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={onChangeText}
                allowFontScaling={false}
                autoCorrect={false}
                disableFullscreenUI
                placeholderTextColor={colors.secondary}
                style={[styles.input, {fontFamily, fontSize}]}
                {...props}
            />
            {value !== '' && <IconButton icon="close" color="secondary" size={18} label={`Clear ${label}`} onPress={() => onChangeText('')} />}
        </View>
    );
}

export function SearchField({label, ...props}) {
    return <TextField icon="search" label={label} placeholder={label} autoCapitalize="none" returnKeyType="search" {...props} />;
}

const useStyles = createStyleHook(({colors}) => ({
    field: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12, borderRadius: RADIUS.control, backgroundColor: colors.raised},
    input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET + 4, paddingVertical: 8, color: colors.text, outlineStyle: 'solid', outlineWidth: 0},
}));
