import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { suggestNominalWidths } from "../../../../core/nominal.js";
import { TALLY_RULES, UNEDGED_WIDTHS } from "../../../../core/tally-rules.js";
import { ruleExample } from "../../../../core/tally-text.js";
import { unitSymbol, widthsEntry } from "../../../../core/units.js";
import { Chip, ChipGroup } from "../Chip";
import { FormField } from "../FormField";
import { Segmented } from "../Segmented";
import { Text } from "../Text";

/** How boards are counted, in a form with core's rule entry. `measuredWidthsMm`, from a photo, suggest nominal widths. */
export function RuleFields({ control, hasUnedged, measuredWidthsMm }) {
  const { t, i18n } = useTranslation();
  const units = useWatch({ control, name: "units" });
  const { field: rule } = useController({ control, name: "tallyRule" });
  const { field: widths } = useController({ control, name: "nominalWidths" });
  const { field: unedgedWidth } = useController({ control, name: "unedgedWidth" });
  const suggestedMm = useMemo(() => suggestNominalWidths(measuredWidthsMm ?? [], units), [measuredWidthsMm, units]);
  const suggestion = widthsEntry(suggestedMm, units, i18n.language);
  const example = ruleExample(rule.value, i18n.language);

  function choose(tallyRule) {
    rule.onChange(tallyRule);
    if (tallyRule === "nominal" && !widths.value) widths.onChange(suggestion);
  }

  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t("trade.terms.tallyRule")}>
        {TALLY_RULES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`trade.tallyRules.${name}`)}
            selected={rule.value === name}
            onPress={() => choose(name)}
          />
        ))}
      </ChipGroup>
      {example && <Text variant="caption">{t("rule.example", example)}</Text>}
      {rule.value === "nominal" && (
        <>
          <FormField
            control={control}
            name="nominalWidths"
            label={t("trade.terms.nominalWidths")}
            unit={unitSymbol("width", units, i18n.language)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <Text variant="caption">{t("rule.widthsHint")}</Text>
          {suggestion && suggestion !== widths.value ? (
            <Chip
              icon="scan-outline"
              label={t("rule.suggested", { widths: suggestion })}
              onPress={() => widths.onChange(suggestion)}
            />
          ) : null}
        </>
      )}
      {hasUnedged && (
        <Segmented
          label={t("trade.terms.unedgedWidth")}
          options={UNEDGED_WIDTHS.map((value) => ({ value, label: t(`trade.unedgedWidths.${value}`) }))}
          value={unedgedWidth.value}
          onChange={unedgedWidth.onChange}
        />
      )}
    </>
  );
}
