import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const stores = [];

// A store that survives restarts. A change to what it keeps needs a new `version` and `migrate`.
export const createPersisted = (name, initialState, options) => {
    const store = create(
        persist(() => initialState, {
            name: `soraseki.${name}`,
            storage: createJSONStorage(() => AsyncStorage),
            version: 1,
            skipHydration: true,
            ...options,
        }),
    );
    stores.push(store);
    return store;
};

export const restoreStores = () => Promise.all(stores.map((store) => store.persist.rehydrate()));
