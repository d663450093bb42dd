import isEqual from 'fast-deep-equal';
import {createContext, useContext} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';

/** Holds the store of core/store/createStore.js. */
export const StoreProvider = createContext(null);

export function useStore() {
    return useContext(StoreProvider);
}

/** Returns `selectValue(state)`. The component renders again only when that value differs in content. */
export function useStoreValue(selectValue) {
    const {subscribe, getState} = useStore();
    return useSyncExternalStoreWithSelector(subscribe, getState, getState, selectValue, isEqual);
}

/** Like useStoreValue, for `selectValue(sheet, rules)` of the open unit. */
export function useSheetValue(selectValue) {
    return useStoreValue(({sheet, rules}) => selectValue(sheet, rules));
}
