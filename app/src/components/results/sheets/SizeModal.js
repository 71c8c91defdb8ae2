import { useState } from "react";
import { useTranslation } from "react-i18next";
import { lengthEntry, unitSymbol, widthEntry } from "../../../../../core/units.js";
import { firstProblem, lengthEntrySchema, problemText, widthEntrySchema } from "../../../../../core/validation.js";
import { selectOnFocus } from "../../../device/selectOnFocus";
import { Button } from "../../Button";
import { Field } from "../../Field";
import { SheetModal } from "../../SheetModal";
import { useResults } from "../ResultsContext";

const SIZES = {
  length: { field: "lengthMm", entry: lengthEntry, schema: lengthEntrySchema, command: "setLength" },
  width: { field: "widthMm", entry: widthEntry, schema: widthEntrySchema, command: "setWidth" },
};

/** Takes a typed "length" or "width" for the chosen boards. */
export function SizeModal({ size, onClose }) {
  const { t } = useTranslation();
  const { tally, selection, format, commands } = useResults();
  const { field, entry, schema, command } = SIZES[size];
  const { units } = tally.form;
  const [text, setText] = useState(entry(selection[0][field], units, format.language));
  const [problem, setProblem] = useState(null);

  function submit() {
    const { success, data, error } = schema(units).safeParse(text);
    if (!success) return setProblem(firstProblem(error).code);
    commands[command](data);
    onClose();
  }

  const title =
    selection.length === 1
      ? t("results.board", { number: selection[0].index })
      : t("results.cluster.circled", { count: selection.length });

  return (
    <SheetModal
      visible
      title={title}
      onClose={onClose}
      footer={<Button size="large" label={t(`results.set.${size}`)} onPress={submit} />}
    >
      <Field
        label={t(`trade.terms.${size}`)}
        unit={unitSymbol(size, units, format.language)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={problem && problemText(problem, format.language)}
        // Inches and feet take fractions and marks, which the number pad lacks.
        keyboardType={units === "metric" ? "decimal-pad" : "numbers-and-punctuation"}
        autoFocus
        {...selectOnFocus}
      />
    </SheetModal>
  );
}
