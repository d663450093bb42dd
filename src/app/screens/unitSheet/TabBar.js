import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text, Touchable} from 'app/components';
import {createStyleHook, RADIUS, TOUCH_TARGET, useLayout, useTheme} from 'app/theme';
import {capitalizeText} from 'core/rules/names';

// Five names have to fit the width of a small phone.
const MAX_TAB_TEXT_SCALE = 1.15;

const Tab = memo(function Tab({tab, isSelected, onSelect}) {
    const styles = useStyles();
    const {textScale} = useTheme();
    return (
        <Touchable
            testID={`tab-${tab}`}
            role="tab"
            label={capitalizeText(tab)}
            isSelected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text variant="label" color={isSelected ? 'onAccent' : 'secondary'} scale={Math.min(textScale, MAX_TAB_TEXT_SCALE)} numberOfLines={1}>
                {capitalizeText(tab)}
            </Text>
        </Touchable>
    );
});

export function TabBar({tabs, selectedTab, onSelect}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const padding = useLayout().isShort ? 2 : 6;
    return (
        <View role="tablist" style={[styles.bar, {paddingTop: padding, paddingBottom: Math.max(padding, insets.bottom), paddingRight: 6 + insets.right}]}>
            {tabs.map((tab) => (
                <Tab key={tab} tab={tab} isSelected={tab === selectedTab} onSelect={onSelect} />
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    bar: {flexDirection: 'row', paddingLeft: 6, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border},
    tab: {flexGrow: 1, height: TOUCH_TARGET, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
    selectedTab: {backgroundColor: colors.accent},
}));
