import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCommands, useServices, useSheetValue, useStoreValue} from 'app/providers';
import {createStyleHook, useLayout} from 'app/theme';
import {SHEET_TABS} from 'core/store/settings';
import {ArmorTab} from './armor/ArmorTab';
import {CriticalsTab} from './criticals/CriticalsTab';
import {SheetHeader} from './header/SheetHeader';
import {HeatTab} from './heat/HeatTab';
import {PilotTab} from './pilot/PilotTab';
import {TabBar} from './TabBar';
import {WeaponsTab} from './weapons/WeaponsTab';

const SECOND_COLUMN_TABS = SHEET_TABS.filter((tab) => tab !== 'armor');

/** The damage of one tap. It outlives a change of tab, and returns to 1 when `scope` changes. */
function useDamageAmount(scope) {
    const [selection, setSelection] = useState({scope, amount: 1});
    if (selection.scope !== scope) {
        setSelection({scope, amount: 1});
    }
    const selectAmount = useCallback((amount) => setSelection((previous) => ({...previous, amount})), []);
    return [selection.amount, selectAmount];
}

function useKeepAwake() {
    const {setKeepAwake} = useServices();
    const isEnabled = useStoreValue(({settings}) => settings.keepAwake === 'on');
    useEffect(() => {
        setKeepAwake(isEnabled);
        return () => setKeepAwake(false);
    }, [isEnabled, setKeepAwake]);
}

function UnitSheet({onBack, onShowHistory}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {isWide} = useLayout();
    const {runCommand} = useCommands();
    const {unitId, turn} = useSheetValue(({unit}) => ({unitId: unit.id, turn: unit.turn}));
    const lastTab = useStoreValue(({settings}) => settings.lastTab);
    const [damageAmount, selectDamageAmount] = useDamageAmount(`${unitId} ${turn}`);
    // A new object for each request, so that asking for the same location again scrolls to it again.
    const [criticalsFocus, setCriticalsFocus] = useState({code: 'HD'});
    useKeepAwake();

    const selectTab = useCallback((tab) => runCommand((store) => store.selectTab(tab)), [runCommand]);
    const showCriticals = useCallback(
        (code) => {
            setCriticalsFocus({code});
            selectTab('criticals');
        },
        [selectTab],
    );

    const tabs = isWide ? SECOND_COLUMN_TABS : SHEET_TABS;
    const tab = tabs.includes(lastTab) ? lastTab : tabs[0];
    const armorTab = <ArmorTab amount={damageAmount} onSelectAmount={selectDamageAmount} />;
    const tabContents = {
        armor: armorTab,
        weapons: <WeaponsTab key={unitId} />,
        criticals: <CriticalsTab key={unitId} focus={criticalsFocus} onFocus={setCriticalsFocus} />,
        heat: <HeatTab />,
        pilot: <PilotTab />,
    };

    return (
        <View style={styles.screen}>
            <SheetHeader onBack={onBack} onShowHistory={onShowHistory} onShowCriticals={showCriticals} />
            <View style={styles.columns}>
                {isWide && <View style={[styles.armorColumn, {paddingLeft: insets.left, paddingBottom: insets.bottom}]}>{armorTab}</View>}
                <View style={styles.column}>
                    <View style={[styles.column, {paddingRight: insets.right}, !isWide && {paddingLeft: insets.left}]}>{tabContents[tab]}</View>
                    <TabBar tabs={tabs} selectedTab={tab} onSelect={selectTab} />
                </View>
            </View>
        </View>
    );
}

export function UnitSheetScreen(props) {
    // The open unit can be deleted while this screen is still sliding away.
    return useStoreValue(({sheet}) => sheet !== null) ? <UnitSheet {...props} /> : null;
}

const useStyles = createStyleHook(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    columns: {flex: 1, flexDirection: 'row'},
    column: {flex: 1},
    armorColumn: {width: '50%', borderRightWidth: 1, borderColor: colors.border},
}));
