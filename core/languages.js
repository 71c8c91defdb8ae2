/** Each language's name, as its own speakers write it. */
export const LANGUAGE_NAMES = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  it: "Italiano",
  ro: "Română",
  "zh-Hans": "简体中文",
  ru: "Русский",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

const primarySubtag = (tag) => tag.toLowerCase().split(/[-_]/)[0];

/**
 * The language to use:
 * the setting, else the first of the device's tags (such as "de-AT") that we have, else English.
 */
export function resolveLanguage(setting, deviceTags = []) {
  if (LANGUAGES.includes(setting)) return setting;
  const offered = deviceTags.map((tag) => LANGUAGES.find((language) => primarySubtag(language) === primarySubtag(tag)));
  return offered.find(Boolean) ?? "en";
}
