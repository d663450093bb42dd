import isEqual from 'fast-deep-equal';
import {createContext, useContext} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';

/** Holds the store of core/store/createStore.js. */
export const StoreProvider = createContext(null);

export function useStore() {
    return useContext(StoreProvider);
}

const subscribeToNothing = () => () => {};

/**
 * Returns `selectValue(state)`. The component renders again only when that value differs by `isSameValue`, by default in content,
 * and not at all while `isPaused`.
 */
export function useStoreValue(selectValue, {isSameValue = isEqual, isPaused = false} = {}) {
    const {subscribe, getState} = useStore();
    return useSyncExternalStoreWithSelector(isPaused ? subscribeToNothing : subscribe, getState, getState, selectValue, isSameValue);
}

/** Like useStoreValue, for `selectValue(sheet, rules)` of the open unit. */
export function useSheetValue(selectValue) {
    return useStoreValue(({sheet, rules}) => selectValue(sheet, rules));
}
