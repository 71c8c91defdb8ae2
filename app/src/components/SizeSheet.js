import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lengthEntry, thicknessEntry, unitSymbol, widthEntry } from "../../../core/units.js";
import {
  firstProblem,
  lengthEntrySchema,
  markerSideEntrySchema,
  problemText,
  widthEntrySchema,
} from "../../../core/validation.js";
import { selectOnFocus } from "../device/selectOnFocus";
import { space } from "../theme";
import { Button } from "./Button";
import { Field } from "./Field";
import { SheetModal } from "./SheetModal";

const SIZES = {
  length: { label: "trade.terms.length", unitOf: "length", entry: lengthEntry, schema: lengthEntrySchema },
  width: { label: "trade.terms.width", unitOf: "width", entry: widthEntry, schema: widthEntrySchema },
  markerSide: {
    label: "settings.markers.side",
    unitOf: "thickness",
    entry: thicknessEntry,
    schema: markerSideEntrySchema,
  },
};

/**
 * Takes a typed `size` (a key of SIZES), starting from `mm`. Each of `actions`, the main one first, is {label, take(mm)}.
 * `take` may give, or resolve to, the text of a problem, which keeps the sheet open.
 */
export function SizeSheet({ title, size, mm, units, hint, actions: [main, ...others], onClose }) {
  const { t, i18n } = useTranslation();
  const { label, unitOf, entry, schema } = SIZES[size];
  const [text, setText] = useState(entry(mm, units, i18n.language));
  const [problem, setProblem] = useState(null);

  async function submit({ take }) {
    const { success, data, error } = schema(units).safeParse(text);
    // Inches show a measured width only roughly, so text that was not touched stands for the size itself.
    const isUntouched = size === "width" && text === entry(mm, units, i18n.language);
    const found = success ? await take(isUntouched ? mm : data) : problemText(firstProblem(error).code, i18n.language);
    if (found) setProblem(found);
    else onClose();
  }

  const footer = (
    <>
      <Button size="large" label={main.label} onPress={() => submit(main)} />
      {others.length > 0 && (
        <View style={styles.others}>
          {others.map((action) => (
            <Button
              key={action.label}
              kind="secondary"
              label={action.label}
              onPress={() => submit(action)}
              style={styles.other}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <SheetModal visible title={title} onClose={onClose} footer={footer}>
      <Field
        label={t(label)}
        unit={unitSymbol(unitOf, units, i18n.language)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit(main)}
        error={problem}
        hint={hint}
        // Inches and feet take fractions and marks, which the number pad lacks.
        keyboardType={units === "metric" ? "decimal-pad" : "numbers-and-punctuation"}
        autoFocus
        {...selectOnFocus}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: "row", gap: space.sm },
  other: { flex: 1, paddingHorizontal: space.sm },
});
