import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../components/Button";
import { useFormat } from "../hooks/useFormat";

/** A day, chosen with the system's calendar. `value` is a Date or null. */
export function DateInput({ label, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = value ? format.date(value) : t("home.anyDate");

  function choose(_event, date) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          value={value ?? new Date()}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
