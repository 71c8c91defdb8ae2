import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../../core/limits.js";
import { nameKey } from "../../../../core/validation.js";
import { useAction } from "../../hooks/useAction";
import { Card } from "../Card";
import { Chip, ChipGroup } from "../Chip";
import { ErrorBanner } from "../ErrorBanner";
import { Field } from "../Field";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

const KINDS = {
  species: { textsKey: "settings.species", limit: LIMITS.species },
  grades: { textsKey: "stock.grades", limit: LIMITS.grade },
};

/** A list of species or grades to add to and take from. `onChange` gets the whole new list, and may fail. */
export function NameList({ kind, title, note, names, disabled, onChange }) {
  const { t } = useTranslation();
  const { textsKey, limit } = KINDS[kind];
  const { run, error } = useAction();
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const canAdd = name !== "" && !disabled;

  async function add() {
    const isListed = names.some((other) => nameKey(other) === nameKey(name));
    if (!isListed) await onChange([...names, name]);
    setTyped("");
  }

  const remove = (unwanted) => run(() => onChange(names.filter((other) => other !== unwanted)));

  return (
    <Card title={title} role="group" aria-label={title}>
      <Text variant="caption">{note}</Text>
      {names.length > 0 && (
        <ChipGroup>
          {names.map((listed) => (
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
        label={t(`${textsKey}.another`)}
        value={typed}
        maxLength={limit.max}
        onChangeText={setTyped}
        onSubmitEditing={() => canAdd && run(add)}
        right={<IconButton icon="add" label={t(`${textsKey}.add`)} disabled={!canAdd} onPress={() => run(add)} />}
      />
      <ErrorBanner error={error} />
    </Card>
  );
}
