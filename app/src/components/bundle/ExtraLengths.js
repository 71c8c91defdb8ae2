import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../../core/limits.js";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { SizeField } from "./SizeField";

/** The bundle's other lengths, which Results then offers as one-tap choices. */
export function ExtraLengths({ control, onChange }) {
  const { t } = useTranslation();
  const lengths = useWatch({ control, name: "extraLengths" });
  const [addedIndex, setAddedIndex] = useState(null);

  function add() {
    setAddedIndex(lengths.length);
    onChange([...lengths, ""]);
  }

  const removeButton = (index) => (
    <IconButton
      icon="close-circle-outline"
      label={t("bundle.removeLength", { number: index + 1 })}
      onPress={() => onChange(lengths.filter((_, other) => other !== index))}
    />
  );

  return (
    <>
      {lengths.map((_, index) => (
        <SizeField
          key={index}
          control={control}
          name={`extraLengths.${index}`}
          dimension="length"
          label={t("bundle.extraLength", { number: index + 1 })}
          autoFocus={index === addedIndex}
          right={removeButton(index)}
        />
      ))}
      {lengths.length < LIMITS.extraLengths.max && (
        <Button kind="secondary" icon="add" label={t("bundle.addLength")} onPress={add} />
      )}
    </>
  );
}
