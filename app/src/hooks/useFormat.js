import { format } from "date-fns/format";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "../../../core/numbers.js";
import { bundleThickness, formatAmount, otherUnits } from "../../../core/tally-text.js";
import { formatLength, formatThickness, formatWidth } from "../../../core/units.js";
import { dateLocaleOf } from "../i18n/dateLocales";
import { useSettingsStore } from "../state/settingsStore";

function formatsFor(units, language) {
  const locale = dateLocaleOf(language);
  // A bundle's amount is that of its tally, where it has one.
  const amountIn = (system) => (totals) => formatAmount(totals.tally ?? totals, system, language);
  return {
    language,
    amount: amountIn(units),
    otherAmount: amountIn(otherUnits(units)),
    bundleThickness: (bundle) => bundleThickness(bundle, language),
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
