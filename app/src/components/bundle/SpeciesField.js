import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { selectOnFocus } from "../../device/selectOnFocus";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { useAccount } from "../../state/sessionStore";
import { useSettingsStore } from "../../state/settingsStore";
import { space } from "../../theme";
import { suggestSpecies } from "../../utils/bundleForm";
import { newestFirst } from "../../utils/queuedBundle";
import { Chip } from "../Chip";
import { FormField } from "../FormField";

function recentlyUsedSpecies() {
  const bundles = [...useMeasurementsStore.getState().summaries.values()].sort(newestFirst);
  return [...new Set(bundles.map(({ species }) => species))];
}

/** The species: typed, or taken in one tap from the user's list, the account's and those used lately. */
export function SpeciesField({ control, onChoose }) {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: "species" });
  const own = useSettingsStore((settings) => settings.speciesList);
  const shared = useAccount()?.species ?? [];
  const [recent] = useState(recentlyUsedSpecies);
  const suggestions = suggestSpecies([...own, ...shared, ...recent], typed);
  return (
    <>
      <FormField control={control} name="species" label={t("trade.terms.species")} {...selectOnFocus} />
      {suggestions.some((species) => species !== typed) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((species) => (
            <Chip
              key={species}
              label={species}
              selected={species === typed}
              onPress={() => onChoose(species)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm },
  chip: { maxWidth: 160 },
});
