import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../../core/limits.js";
import { useAction } from "../../hooks/useAction";
import { speciesKey } from "../../utils/species";
import { Card } from "../Card";
import { Chip, ChipGroup } from "../Chip";
import { ErrorBanner } from "../ErrorBanner";
import { Field } from "../Field";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

/** A list of species to add to and take from. `onChange` gets the whole new list, and may fail. */
export function SpeciesList({ title, note, species, disabled, onChange }) {
  const { t } = useTranslation();
  const { run, error } = useAction();
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const canAdd = name !== "" && !disabled;

  async function add() {
    const isListed = species.some((other) => speciesKey(other) === speciesKey(name));
    if (!isListed) await onChange([...species, name]);
    setTyped("");
  }

  const remove = (unwanted) => run(() => onChange(species.filter((other) => other !== unwanted)));

  return (
    <Card title={title} role="group" aria-label={title}>
      <Text variant="caption">{note}</Text>
      {species.length > 0 && (
        <ChipGroup>
          {species.map((listed) => (
            <Chip
              key={listed}
              icon="close"
              label={listed}
              aria-label={t("settings.species.remove", { name: listed })}
              disabled={disabled}
              onPress={() => remove(listed)}
            />
          ))}
        </ChipGroup>
      )}
      <Field
        label={t("settings.species.another")}
        value={typed}
        maxLength={LIMITS.species.max}
        onChangeText={setTyped}
        onSubmitEditing={() => canAdd && run(add)}
        right={<IconButton icon="add" label={t("settings.species.add")} disabled={!canAdd} onPress={() => run(add)} />}
      />
      <ErrorBanner error={error} />
    </Card>
  );
}
