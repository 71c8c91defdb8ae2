import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DateInput } from "../../device/DateInput";
import { useFormat } from "../../hooks/useFormat";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip, ChipGroup } from "../Chip";
import { SheetModal } from "../SheetModal";
import { Text } from "../Text";

/** Chooses between now, as null, and the end of a day, as a Date. */
export function DayChoice({ day, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  // What the open sheet holds, as {day}. A date that is half typed must not be fetched.
  const [draft, setDraft] = useState(null);

  function finish() {
    onChange(draft.day);
    setDraft(null);
  }

  return (
    <ChipGroup>
      <Chip label={t("home.today")} selected={!day} onPress={() => onChange(null)} />
      <Chip
        icon="calendar-outline"
        label={day ? format.date(day) : t("stock.pastDate")}
        selected={Boolean(day)}
        onPress={() => setDraft({ day })}
      />
      {draft && (
        <SheetModal
          visible
          title={t("stock.pastDate")}
          onClose={finish}
          footer={<Button label={t("common.done")} onPress={finish} />}
        >
          <Card>
            <Text variant="label">{t("stock.atEndOf")}</Text>
            <DateInput label={t("stock.atEndOf")} value={draft.day} onChange={(day) => setDraft({ day })} />
          </Card>
        </SheetModal>
      )}
    </ChipGroup>
  );
}
