import {DarkTheme, DefaultTheme, NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, useMemo, useState} from 'react';
import {ScreenCoverProvider} from 'app/components';
import {useFilePicker, useImportCommands, useStore} from 'app/providers';
import {AboutScreen} from 'app/screens/about/AboutScreen';
import {ArchiveScreen} from 'app/screens/archive/ArchiveScreen';
import {HistoryScreen} from 'app/screens/history/HistoryScreen';
import {ImportScreen} from 'app/screens/import/ImportScreen';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {UnitListScreen} from 'app/screens/unitList/UnitListScreen';
import {UnitSheetScreen} from 'app/screens/unitSheet/UnitSheetScreen';
import {useReducedMotion, useTheme} from 'app/theme';
import {isArchiveName} from 'core/import/importFiles';

const Stack = createNativeStackNavigator();

function ScreenCover({children}) {
    return <ScreenCoverProvider value={!useIsFocused()}>{children}</ScreenCoverProvider>;
}

function renderScreenLayout({children}) {
    return <ScreenCover>{children}</ScreenCover>;
}

/** Returns the handlers that lead from files to the Archive or the Import screen. */
function useImportNavigation(navigation) {
    const pickFiles = useFilePicker();
    const {startImport, openPickedArchive} = useImportCommands();

    function importFiles(files) {
        startImport(files);
        navigation.navigate('Import');
    }

    async function pickAndImport() {
        const files = await pickFiles({allowMultiple: true});
        if (files.length === 1 && isArchiveName(files[0].name)) {
            openPickedArchive(files[0]);
            navigation.navigate('Archive');
        } else if (files.length > 0) {
            importFiles(files);
        }
    }

    return {importFiles, pickAndImport};
}

function UnitListRoute({navigation}) {
    const {pickAndImport} = useImportNavigation(navigation);
    const {openSavedArchive} = useImportCommands();
    const showSheet = useCallback(() => navigation.navigate('UnitSheet'), [navigation]);

    function showArchive() {
        openSavedArchive();
        navigation.navigate('Archive');
    }

    return (
        <UnitListScreen onShowSheet={showSheet} onImport={pickAndImport} onShowArchive={showArchive} onShowSettings={() => navigation.navigate('Settings')} />
    );
}

function ArchiveRoute({navigation}) {
    const {importFiles, pickAndImport} = useImportNavigation(navigation);
    return <ArchiveScreen onBack={navigation.goBack} onImport={importFiles} onPickAnother={pickAndImport} />;
}

function ImportRoute({navigation}) {
    return <ImportScreen onDone={navigation.popToTop} />;
}

function UnitSheetRoute({navigation}) {
    const showHistory = useCallback(() => navigation.navigate('History'), [navigation]);
    return <UnitSheetScreen onBack={navigation.goBack} onShowHistory={showHistory} />;
}

function HistoryRoute({navigation}) {
    return <HistoryScreen onBack={navigation.goBack} />;
}

function SettingsRoute({navigation}) {
    return <SettingsScreen onBack={navigation.goBack} onShowAbout={() => navigation.navigate('About')} />;
}

function AboutRoute({navigation}) {
    return <AboutScreen onBack={navigation.goBack} />;
}

export function AppNavigator() {
    const store = useStore();
    const {colors, scheme} = useTheme();
    const isMotionReduced = useReducedMotion();
    // A restored sheet has the list behind it, so that Back works after a restart.
    const [initialState] = useState(() => (store.getState().sheet ? {index: 1, routes: [{name: 'UnitList'}, {name: 'UnitSheet'}]} : undefined));
    const navigationTheme = useMemo(() => {
        const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
        return {...baseTheme, colors: {...baseTheme.colors, background: colors.background}};
    }, [scheme, colors]);

    return (
        <NavigationContainer initialState={initialState} theme={navigationTheme}>
            <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
                <Stack.Screen name="UnitList" component={UnitListRoute} />
                {/* iOS would otherwise take a slightly sliding tap anywhere on the sheet for its swipe back. */}
                <Stack.Screen name="UnitSheet" component={UnitSheetRoute} options={{fullScreenGestureEnabled: false}} />
                <Stack.Screen name="History" component={HistoryRoute} />
                <Stack.Screen name="Archive" component={ArchiveRoute} />
                <Stack.Screen name="Import" component={ImportRoute} />
                <Stack.Screen name="Settings" component={SettingsRoute} />
                <Stack.Screen name="About" component={AboutRoute} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
