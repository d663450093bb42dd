import {useEffect} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Text} from 'app/components';
import {useDialog} from 'app/providers';
import {createStyleHook, RADIUS, useLayout} from 'app/theme';

// Leaves room for a toast above a full-height dialog.
const TOP_MARGIN = 48;

/**
 * A sheet at the bottom of a phone, and a centered panel on a tablet. `header` and `footer` stay in view while `children` scroll.
 * `onDismiss` replaces closing for the close button, the backdrop and Android's Back.
 */
export function Dialog({title, subtitle, header, footer, onDismiss, isTall = false, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {isWide, isShort} = useLayout();
    const {closeDialog, dismissRef} = useDialog();
    const dismissDialog = onDismiss ?? closeDialog;
    const isCentered = isWide && !isShort;

    useEffect(() => {
        dismissRef.current = dismissDialog;
    });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.scrim, isCentered && styles.centeredScrim, {paddingTop: insets.top + (isShort ? 8 : TOP_MARGIN)}]}>
            <Pressable role="button" aria-label="Close" aria-hidden onPress={dismissDialog} style={StyleSheet.absoluteFill} />
            <View
                testID="dialog"
                aria-modal
                onAccessibilityEscape={dismissDialog}
                style={[styles.panel, isTall && styles.tallPanel, isCentered ? styles.centeredPanel : {paddingBottom: insets.bottom}]}>
                <View style={styles.titleRow}>
                    <View style={styles.titles}>
                        <Text variant="heading" role="heading" isCompact numberOfLines={2}>
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="caption" color="secondary" isCompact numberOfLines={2}>
                                {subtitle}
                            </Text>
                        ) : null}
                    </View>
                    <IconButton testID="dialog-close" icon="close" color="secondary" label="Close" onPress={dismissDialog} />
                </View>
                {header && <View style={styles.header}>{header}</View>}
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

/** The style of a footer's buttons, which share its width. */
export const FOOTER_BUTTON_STYLE = {flex: 1, minHeight: 48};

const useStyles = createStyleHook(({colors}) => ({
    scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim},
    centeredScrim: {justifyContent: 'center'},
    panel: {
        width: '100%',
        maxWidth: 520,
        flexShrink: 1,
        backgroundColor: colors.surface,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    tallPanel: {height: 760},
    centeredPanel: {borderRadius: RADIUS.sheet, marginBottom: TOP_MARGIN},
    titleRow: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingVertical: 8},
    titles: {flex: 1},
    header: {paddingHorizontal: 16, paddingBottom: 12},
    content: {paddingHorizontal: 16, paddingBottom: 12, gap: 16},
    footer: {flexDirection: 'row', gap: 8, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 16},
}));
