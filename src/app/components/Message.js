import {ScrollView, View} from 'react-native';
import {createStyleHook, RADIUS, useLayout} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** Fills the space of an empty list or a failure: a picture or an icon, what happened, and `children` for what to do next. */
export function Message({picture, icon, iconColor = 'secondary', title, text, children}) {
    const styles = useStyles();
    const {isShort} = useLayout();
    const iconPicture = (
        <View style={styles.iconCircle}>
            <Icon name={icon} color={iconColor} size={36} />
        </View>
    );
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {!isShort && (picture ?? iconPicture)}
            <View style={styles.block}>
                <Text variant="title" align="center" role="heading">
                    {title}
                </Text>
                <Text color="secondary" align="center">
                    {text}
                </Text>
            </View>
            {children && <View style={[styles.block, styles.actions]}>{children}</View>}
        </ScrollView>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24},
    iconCircle: {width: 80, height: 80, borderRadius: RADIUS.pill, backgroundColor: colors.raised, alignItems: 'center', justifyContent: 'center'},
    block: {width: '100%', maxWidth: 360, gap: 8},
    actions: {maxWidth: 280},
}));
