import { getLocales } from "expo-localization";
import { persistedStore } from "./persistedStore";

/** This phone's preferences. `language` is "device" or one of core's LANGUAGES. */
export const useSettingsStore = persistedStore("settings", {
  language: "device",
  units: getLocales()[0].regionCode === "US" ? "imperial" : "metric",
  referenceType: "marker_pair",
  speciesList: [],
});

export const changeSettings = (changes) => useSettingsStore.setState(changes);
