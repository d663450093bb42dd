import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Text} from 'app/components';
import {MenuDialog, useUnitMenuItems} from 'app/dialogs';
import {useCommands, useDialog, useSheetValue, useStore, useStoreValue} from 'app/providers';
import {joinDetails} from 'app/text/format';
import {createStyleHook, TOUCH_TARGET, useLayout} from 'app/theme';
import {getUnitName} from 'core/rules/names';
import {HeaderStats} from './HeaderStats';
import {StatusStrip} from './StatusStrip';
import {UnitSwitcher} from './UnitSwitcher';

function Title() {
    const name = useSheetValue(({unit}) => getUnitName(unit));
    return (
        <Text testID="header-name" variant="heading" role="heading" isCompact numberOfLines={1} style={useStyles().title}>
            {name}
        </Text>
    );
}

function UndoButton() {
    const {undoAction} = useCommands();
    const canUndo = useStoreValue(({lastAction}) => lastAction !== null);
    return <IconButton testID="undo-button" icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoAction} />;
}

function MenuButton({onShowHistory}) {
    const store = useStore();
    const {showDialog} = useDialog();
    const getUnitMenuItems = useUnitMenuItems();

    function showMenu() {
        const {summaries, sheet} = store.getState();
        const summary = summaries.find(({id}) => id === sheet.unit.id);
        const {nicknameItem, resetItem} = getUnitMenuItems(summary);
        const items = [{icon: 'history', title: 'History', onPress: onShowHistory}, nicknameItem, resetItem];
        showDialog(<MenuDialog title={summary.name} subtitle={joinDetails(summary.nickname && summary.designName, sheet.unit.techBase)} items={items} />);
    }

    return <IconButton testID="sheet-menu-button" icon="more" label="Unit menu" onPress={showMenu} />;
}

/** Every row has a fixed height, so that nothing that happens in play moves the controls below. */
export const SheetHeader = memo(function SheetHeader({onBack, onShowHistory, onShowCriticals}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {isWide, isShort, width} = useLayout();
    const innerWidth = width - insets.left - insets.right;
    const statusStrip = <StatusStrip onShowCriticals={onShowCriticals} />;
    return (
        <View style={[styles.header, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
            <View style={[styles.row, isWide && (isShort ? styles.shortTitleRow : styles.wideTitleRow)]}>
                <IconButton testID="back-button" icon="back" label="Back" onPress={onBack} />
                <Title />
                {isWide && <HeaderStats style={styles.wideStats} />}
                <UndoButton />
                <MenuButton onShowHistory={onShowHistory} />
            </View>
            {isWide ? (
                <View style={[styles.row, !isShort && styles.wideSwitcherRow]}>
                    <UnitSwitcher width={innerWidth / 2} />
                    {statusStrip}
                </View>
            ) : (
                <>
                    <UnitSwitcher width={innerWidth} />
                    <HeaderStats />
                    <View style={[styles.row, styles.stripRow]}>{statusStrip}</View>
                </>
            )}
        </View>
    );
});

const useStyles = createStyleHook(({colors}) => ({
    header: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border},
    row: {flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET},
    shortTitleRow: {height: 48},
    wideTitleRow: {height: 60},
    wideSwitcherRow: {marginBottom: 6},
    title: {flex: 1, marginLeft: 2},
    wideStats: {width: '45%', maxWidth: 480},
    stripRow: {height: TOUCH_TARGET + 1, borderTopWidth: 1, borderColor: colors.border},
}));
