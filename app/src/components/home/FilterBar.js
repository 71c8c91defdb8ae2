import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { STATUSES } from "../../../../core/rights.js";
import { useFormat } from "../../hooks/useFormat";
import { space } from "../../theme";
import { speciesAmong } from "../../utils/bundleList";
import { Chip } from "../Chip";
import { ChoiceModal } from "../ChoiceModal";
import { Field } from "../Field";
import { IconButton } from "../IconButton";
import { STATUS_LOOKS } from "../StatusChip";
import { periodLabel, PeriodModal } from "./PeriodModal";

/** The search box and one chip for each filter. `onChange` gets the parts of `filter` that changed. */
export function FilterBar({ filter, bundles, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  const statusOption = (value) => ({ value, label: t(`trade.statuses.${value}`), icon: STATUS_LOOKS[value].icon });
  const speciesOptions = openSheet === "species" ? speciesAmong(bundles).map((value) => ({ value, label: value })) : [];
  const chipLabels = {
    status: filter.status ? statusOption(filter.status).label : t("trade.terms.status"),
    species: filter.species ?? t("trade.terms.species"),
    period: filter.period ? periodLabel(filter.period, t, format) : t("trade.terms.date"),
  };

  const clearButton = filter.search !== "" && (
    <IconButton icon="close-circle" label={t("home.clearSearch")} onPress={() => onChange({ search: "" })} />
  );

  return (
    <>
      <Field
        icon="search-outline"
        placeholder={t("home.search")}
        value={filter.search}
        onChangeText={(search) => onChange({ search })}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        right={clearButton}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label={t("home.mineOnly")}
          selected={filter.mineOnly}
          onPress={() => onChange({ mineOnly: !filter.mineOnly })}
        />
        {Object.entries(chipLabels).map(([name, label]) => (
          <Chip key={name} label={label} selected={filter[name] !== null} onPress={() => setOpenSheet(name)} />
        ))}
      </ScrollView>
      <ChoiceModal
        visible={openSheet === "status"}
        title={t("trade.terms.status")}
        options={[{ value: null, label: t("home.allButArchived") }, ...STATUSES.map(statusOption)]}
        value={filter.status}
        onChoose={(status) => onChange({ status })}
        onClose={close}
      />
      <ChoiceModal
        visible={openSheet === "species"}
        title={t("trade.terms.species")}
        options={[{ value: null, label: t("home.allSpecies") }, ...speciesOptions]}
        value={filter.species}
        onChoose={(species) => onChange({ species })}
        onClose={close}
      />
      <PeriodModal
        visible={openSheet === "period"}
        period={filter.period}
        onChange={(period) => onChange({ period })}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md },
  chips: { gap: 6, paddingHorizontal: space.md },
});
