import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'core/store/createStore';
import {DEFAULT_SETTINGS} from 'core/store/settings';
import {AppNavigator} from './navigation/AppNavigator';
import {DialogProvider, getTimestamp, ImportProvider, ServicesProvider, StoreProvider, ToastProvider, useStoreValue} from './providers';
import {LoadingScreen} from './screens/startup/LoadingScreen';
import {RecoveryBoundary} from './screens/startup/RecoveryBoundary';
import {StartupErrorScreen} from './screens/startup/StartupErrorScreen';
import {ThemeProvider} from './theme';

async function openStore(openRepository) {
    const repository = await openRepository();
    try {
        return createStore({repository, createId: createUuid, getTimestamp});
    } catch (error) {
        // Retry opens a new connection, which needs this one closed.
        repository.close();
        throw error;
    }
}

function OpenApp() {
    const appearance = useStoreValue(({settings: {theme, palette, textScale}}) => ({theme, palette, textScale}));
    return (
        <ThemeProvider {...appearance}>
            <RecoveryBoundary>
                <ToastProvider>
                    <ImportProvider>
                        <DialogProvider>
                            <AppNavigator />
                        </DialogProvider>
                    </ImportProvider>
                </ToastProvider>
            </RecoveryBoundary>
        </ThemeProvider>
    );
}

function Startup({openRepository}) {
    // Empty while the store opens, then `{store}` or `{error}`.
    const [{store, error}, setOutcome] = useState({});
    const isOpening = !store && !error;

    useEffect(() => {
        if (isOpening) {
            openStore(openRepository).then(
                (openedStore) => setOutcome({store: openedStore}),
                (openError) => setOutcome({error: openError}),
            );
        }
    }, [isOpening, openRepository]);

    if (store) {
        return (
            <StoreProvider value={store}>
                <OpenApp />
            </StoreProvider>
        );
    }
    return (
        <ThemeProvider {...DEFAULT_SETTINGS}>{error ? <StartupErrorScreen error={error} onRetry={() => setOutcome({})} /> : <LoadingScreen />}</ThemeProvider>
    );
}

/** `services` are the Services of core/ports/services.js. */
export function App({services}) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <ServicesProvider value={services}>
                    <Startup openRepository={services.openRepository} />
                </ServicesProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1},
});
