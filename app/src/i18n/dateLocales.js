import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { ro } from "date-fns/locale/ro";
import { ru } from "date-fns/locale/ru";
import { zhCN } from "date-fns/locale/zh-CN";
import { getLocales } from "expo-localization";

const LOCALES = { de, es, fr, it, ro, ru, "zh-Hans": zhCN };

/** The date-fns locale of a language. English dates follow the phone's region. */
export const dateLocaleOf = (language) => LOCALES[language] ?? (getLocales()[0].regionCode === "US" ? enUS : enGB);
