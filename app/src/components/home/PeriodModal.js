import { useTranslation } from "react-i18next";
import { DateInput } from "../../device/DateInput";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ChoiceModal } from "../ChoiceModal";
import { Text } from "../Text";

const PRESET_DAYS = [1, 7, 30];
const ENDS = ["from", "to"];

const presetLabel = (days, t) => (days === 1 ? t("home.today") : t("home.lastDays", { count: days }));

/** A period as the words on its chip. */
export function periodLabel(period, t, format) {
  if (period.days) return presetLabel(period.days, t);
  return ENDS.map((end) => (period[end] ? format.date(period[end]) : "…")).join(" – ");
}

/** Chooses the last so many days, or a range of dates. */
export function PeriodModal({ visible, period, onChange, onClose }) {
  const { t } = useTranslation();
  const range = { from: period?.from ?? null, to: period?.to ?? null };
  const presets = PRESET_DAYS.map((days) => ({ value: days, label: presetLabel(days, t) }));

  function changeEnd(end, date) {
    const changed = { ...range, [end]: date };
    onChange(changed.from || changed.to ? changed : null);
  }

  return (
    <ChoiceModal
      visible={visible}
      title={t("trade.terms.date")}
      options={[{ value: null, label: t("home.anyDate") }, ...presets]}
      value={period && period.days}
      onChoose={(days) => onChange(days && { days })}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {ENDS.map((end) => (
        <Card key={end}>
          <Text variant="label">{t(`home.${end}`)}</Text>
          <DateInput label={t(`home.${end}`)} value={range[end]} onChange={(date) => changeEnd(end, date)} />
        </Card>
      ))}
      {range.to && range.from > range.to && <Banner tone="warning" text={t("home.rangeReversed")} />}
    </ChoiceModal>
  );
}
