import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../Chip";
import { useResults } from "../ResultsContext";

const OtherLength = memo(function OtherLength({ isSpelledOut, disabled, openSheet }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon="keypad-outline"
      label={isSpelledOut ? t("results.otherLength") : ""}
      aria-label={t("results.otherLength")}
      disabled={disabled}
      onPress={() => openSheet("length")}
      style={!isSpelledOut && styles.iconOnly}
    />
  );
});

/** Gives the chosen boards a length in one tap, from the bundle's lengths, or opens the keypad for another. */
export function LengthChoices() {
  const { selection, lengths, format, commands, openSheet } = useResults();
  const disabled = selection.length === 0;
  return (
    <View style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.choices}>
        {lengths.map(({ lengthMm, color }) => (
          <Chip
            key={lengthMm}
            label={format.length(lengthMm)}
            color={color}
            selected={!disabled && selection.every((board) => board.lengthMm === lengthMm)}
            disabled={disabled}
            onPress={() => commands.setLength(lengthMm)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
      <OtherLength isSpelledOut={lengths.length === 1} disabled={disabled} openSheet={openSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  choices: { flexGrow: 1, gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
  iconOnly: { gap: 0 },
});
