import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { unitSymbol } from "../../../../core/units.js";
import { selectOnFocus } from "../../device/selectOnFocus";
import { FormField } from "../FormField";

// Inches and feet need a space, a slash and quotes, which the decimal pad lacks.
const KEYPADS = { metric: "decimal-pad", imperial: "numbers-and-punctuation" };

/** A field for a `dimension` ("thickness" or "length") in the form's unit system. */
export function SizeField({ control, dimension, ...props }) {
  const { i18n } = useTranslation();
  const units = useWatch({ control, name: "units" });
  return (
    <FormField
      control={control}
      unit={unitSymbol(dimension, units, i18n.language)}
      keyboardType={KEYPADS[units]}
      autoCorrect={false}
      {...selectOnFocus}
      {...props}
    />
  );
}
