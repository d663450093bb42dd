import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, MAX_CONTENT_WIDTH} from 'app/theme';
import {IconButton} from './Button';
import {Logo} from './Silhouette';
import {Text} from './Text';

/** A top bar over one centered column. `footer` stays at the bottom, above the keyboard. */
export function Screen({title, onBack, actions, footer, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <View style={[styles.topBar, sideInsets, {paddingTop: insets.top}]}>
                <View style={styles.topBarRow}>
                    {onBack ? (
                        <IconButton icon="back" label="Back" onPress={onBack} />
                    ) : (
                        <View style={styles.logo}>
                            <Logo height={26} />
                        </View>
                    )}
                    <Text variant={onBack ? 'heading' : 'title'} role="heading" isCompact numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                    {actions}
                </View>
            </View>
            <View style={[styles.body, sideInsets, {paddingBottom: insets.bottom}]}>
                <View style={styles.column}>
                    <View style={styles.body}>{children}</View>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </View>
        </KeyboardAvoidingView>
    );
}

/** Scrolling content with the standard margins and gaps. */
export function ScrollContent({contentContainerStyle, ...props}) {
    return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[useStyles().scrollContent, contentContainerStyle]} {...props} />;
}

const useStyles = createStyleHook(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    topBar: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border},
    topBarRow: {height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
    title: {flex: 1, marginLeft: 4},
    logo: {width: 40, alignItems: 'flex-end', paddingRight: 6},
    body: {flex: 1},
    column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    footer: {padding: 12, gap: 8},
    scrollContent: {padding: 12, gap: 16},
}));
