import { getLocales } from "expo-localization";
import { persistedStore } from "./persistedStore";

/**
 * This phone's preferences. `language` is that of whoever signed in last: "device" or one of core's LANGUAGES.
 * Until `hasUnits`, `units` is only a guess.
 */
export const useSettingsStore = persistedStore("settings", {
  language: "device",
  units: getLocales()[0].regionCode === "US" ? "imperial" : "metric",
  hasUnits: false,
  referenceType: "marker_pair",
  speciesList: [],
  tagDpi: 203,
});

export const changeSettings = (changes) =>
  useSettingsStore.setState({ ...changes, ...(changes.units && { hasUnits: true }) });
