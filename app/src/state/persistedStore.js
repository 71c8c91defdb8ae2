import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * A small zustand store that AsyncStorage keeps; App loads it before the first screen. A release that changes its shape
 * raises `version` and gives `migrate`.
 */
export function persistedStore(name, initialState, { version = 1, ...options } = {}) {
  const storage = createJSONStorage(() => AsyncStorage);
  return create(persist(() => initialState, { name, version, storage, skipHydration: true, ...options }));
}
