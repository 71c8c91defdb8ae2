import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { STATUSES } from "../../../../core/rights.js";
import { useFormat } from "../../hooks/useFormat";
import { space } from "../../theme";
import { Chip } from "../Chip";
import { ChoiceModal } from "../ChoiceModal";
import { Field } from "../Field";
import { IconButton } from "../IconButton";
import { STATUS_LOOKS } from "../StatusChip";
import { FACET_WORDS, FacetModal } from "./FacetModal";
import { periodLabel, PeriodModal } from "./PeriodModal";

/** The search box and one chip for each filter. `onChange` gets the parts of `filter` that changed. */
export function FilterBar({ filter, bundles, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  const statusOption = (value) => ({ value, label: t(`trade.statuses.${value}`), icon: STATUS_LOOKS[value].icon });
  const facetLabel = ([name, [titleKey, textOf]]) => [
    name,
    filter[name] ? textOf(filter[name], format.language) : t(titleKey),
  ];
  const facets = Object.fromEntries(Object.entries(FACET_WORDS).map(facetLabel));
  const status = filter.status ? statusOption(filter.status).label : t("trade.terms.status");
  const period = filter.period ? periodLabel(filter.period, t, format) : t("trade.terms.date");
  // A task has its own status, and is mostly gone through measurer by measurer.
  const chipLabels = filter.task
    ? { measurer: facets.measurer, ...facets, period }
    : { status, species: facets.species, period, ...facets };

  const clearButton = filter.search !== "" && (
    <IconButton icon="close-circle" label={t("home.clearSearch")} onPress={() => onChange({ search: "" })} />
  );

  return (
    <>
      <Field
        icon="search-outline"
        aria-label={t("home.search")}
        placeholder={t("home.searchHint")}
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
        {filter.task ? (
          <Chip
            selected
            icon="close"
            label={t(`home.taskNames.${filter.task}`)}
            onPress={() => onChange({ task: null })}
          />
        ) : (
          <Chip
            role="checkbox"
            label={t("home.mineOnly")}
            selected={filter.mineOnly}
            onPress={() => onChange({ mineOnly: !filter.mineOnly })}
          />
        )}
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
      {openSheet in FACET_WORDS && (
        <FacetModal
          facet={openSheet}
          bundles={bundles}
          chosen={filter[openSheet]}
          onChoose={(example) => onChange({ [openSheet]: example })}
          onClose={close}
        />
      )}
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
