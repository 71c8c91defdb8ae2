import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../components/Button";
import { useFormat } from "../hooks/useFormat";
import { useStableCallback } from "../hooks/useStableCallback";

/** A day, chosen with the system's calendar. `value` is a Date or null. */
export function DateInput({ label, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The day that the open calendar started on, or null. Android's dialog jumps back to it whenever a prop changes.
  const [start, setStart] = useState(null);
  const shown = value ? format.date(value) : t("home.anyDate");

  const close = useStableCallback(() => setStart(null));
  const choose = useStableCallback((_event, date) => {
    close();
    onChange(date);
  });

  return (
    <>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setStart(start ? null : (value ?? new Date()))}
      />
      {start && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          value={start}
          onValueChange={choose}
          onDismiss={close}
        />
      )}
    </>
  );
}
