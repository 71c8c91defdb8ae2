import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LUMBER_TYPES, REFERENCE_TYPES, UNIT_SYSTEMS } from "../../../../core/limits.js";
import { space } from "../../theme";
import { sizesInUnits } from "../../utils/bundleForm";
import { Card } from "../Card";
import { FormField } from "../FormField";
import { Segmented } from "../Segmented";
import { Text } from "../Text";
import { ExtraLengths } from "./ExtraLengths";
import { GradeField } from "./GradeField";
import { RuleFields } from "./RuleFields";
import { SizeField } from "./SizeField";
import { SpeciesField } from "./SpeciesField";

/** The fields of BundleForm. Those that decide the volume show without scrolling, also on a small phone. */
export function BundleFields({ form, measuredWidthsMm }) {
  const { t, i18n } = useTranslation();
  const { control, getValues, setValue } = form;
  const [lumberType, units, referenceType] = useWatch({ control, name: ["lumberType", "units", "referenceType"] });

  const setter = (name) => (value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const optionsOf = (values, textKey) => values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));

  function changeUnits(newUnits) {
    const changes = { units: newUnits, ...sizesInUnits(getValues(), newUnits, i18n.language) };
    for (const [name, value] of Object.entries(changes)) setter(name)(value);
  }

  return (
    <>
      <Card>
        <View style={styles.pair}>
          <FormField
            control={control}
            name="bundleCode"
            label={t("trade.terms.bundleCode")}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.half}
          />
          <GradeField control={control} onChoose={setter("grade")} style={styles.half} />
        </View>
        <Segmented
          hidesLabel
          label={t("trade.terms.lumberType")}
          options={optionsOf(LUMBER_TYPES, "trade.lumberTypes")}
          value={lumberType}
          onChange={setter("lumberType")}
        />
        <SpeciesField control={control} onChoose={setter("species")} />
        <Segmented
          hidesLabel
          label={t("bundle.units")}
          options={optionsOf(UNIT_SYSTEMS, "bundle.unitSystems")}
          value={units}
          onChange={changeUnits}
        />
        <View style={styles.pair}>
          <SizeField
            control={control}
            name="thickness"
            dimension="thickness"
            label={t("trade.terms.thickness")}
            style={styles.half}
          />
          <SizeField
            control={control}
            name="defaultLength"
            dimension="length"
            label={t("bundle.defaultLength")}
            style={styles.half}
          />
        </View>
        <ExtraLengths control={control} onChange={setter("extraLengths")} />
      </Card>
      <Card>
        <Text variant="label">{t("trade.terms.tallyRule")}</Text>
        <RuleFields control={control} hasUnedged={lumberType === "unedged"} measuredWidthsMm={measuredWidthsMm} />
      </Card>
      <Card>
        <Segmented
          label={t("bundle.reference")}
          options={optionsOf(REFERENCE_TYPES, "bundle.referenceTypes")}
          value={referenceType}
          onChange={setter("referenceType")}
        />
        {referenceType === "none" && <Text variant="caption">{t("bundle.noReferenceHint")}</Text>}
        <FormField control={control} name="notes" label={t("trade.terms.notes")} multiline />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.md },
  half: { flex: 1 },
});
