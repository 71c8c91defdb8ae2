// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { LANGUAGES, resolveLanguage } from "../../../core/languages.js";
import { TEXTS } from "../../../core/texts/index.js";
import { useSettingsStore } from "../state/settingsStore";
import { APP_TEXTS } from "./texts";

// The trade's terms are core's, so that screens, exports and tags use the same words.
const resourceOf = (language) => ({ translation: { ...APP_TEXTS[language], trade: TEXTS[language] } });

function chosenLanguage() {
  const deviceTags = getLocales().map((locale) => locale.languageTag);
  return resolveLanguage(useSettingsStore.getState().language, deviceTags);
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, resourceOf(language)])),
  lng: chosenLanguage(),
  fallbackLng: "en",
  initAsync: false,
  showSupportNotice: false,
  // React shows text as text, so escaping it here would garble names.
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(() => {
  if (chosenLanguage() !== i18n.language) i18n.changeLanguage(chosenLanguage());
});
