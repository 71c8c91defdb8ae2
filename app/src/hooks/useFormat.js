import { format } from "date-fns/format";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "../../../core/numbers.js";
import { formatBoardFeet, formatLength, formatThickness, formatVolume, formatWidth } from "../../../core/units.js";
import { dateLocaleOf } from "../i18n/dateLocales";
import { useSettingsStore } from "../state/settingsStore";

function formatsFor(units, language) {
  const locale = dateLocaleOf(language);
  const volume = (m3) => formatVolume(m3, language);
  const boardFeet = (feet) => formatBoardFeet(feet, language);
  const metric = units === "metric";
  return {
    language,
    volume,
    boardFeet,
    amount: (totals) => (metric ? volume(totals.volumeM3) : boardFeet(totals.boardFeet)),
    otherAmount: (totals) => (metric ? boardFeet(totals.boardFeet) : volume(totals.volumeM3)),
    thickness: (mm) => formatThickness(mm, units, language),
    width: (mm) => formatWidth(mm, units, language),
    length: (mm) => formatLength(mm, units, language),
    number: (value, decimals) => formatNumber(value, language, decimals),
    date: (moment) => format(moment, "PP", { locale }),
    time: (moment) => format(moment, "p", { locale }),
    dateTime: (moment) => format(moment, "PPp", { locale }),
  };
}

/** Formatters in the user's language, for a bundle's `units` or else the phone's. Sizes go in as millimetres. */
export function useFormat(units) {
  const { language } = useTranslation().i18n;
  const phoneUnits = useSettingsStore((settings) => settings.units);
  return useMemo(() => formatsFor(units ?? phoneUnits, language), [units, phoneUnits, language]);
}
