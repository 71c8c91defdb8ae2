import { useTranslation } from "react-i18next";
import { formatThickness } from "../../../../core/units.js";
import { ChoiceModal } from "../ChoiceModal";
import { examplesOf, FACETS } from "./listing";

/** For each of FACETS: its name's key, and its value in a bundle as text. */
export const FACET_WORDS = {
  species: ["trade.terms.species", (bundle) => bundle.species],
  thickness: [
    "trade.terms.thickness",
    (bundle, language) => formatThickness(bundle.thicknessMm, bundle.units, language),
  ],
  grade: ["trade.terms.grade", (bundle) => bundle.grade],
  measurer: ["team.roles.measurer", (bundle) => bundle.createdByName],
};

/** Chooses one of the values that `facet` has among the bundles. `chosen` and the choice are bundles that have it. */
export function FacetModal({ facet, bundles, chosen, onChoose, onClose }) {
  const { t, i18n } = useTranslation();
  const [titleKey, textOf] = FACET_WORDS[facet];
  const keyOf = FACETS[facet];
  const options = examplesOf(facet, bundles)
    .map((bundle) => ({ value: keyOf(bundle), label: textOf(bundle, i18n.language), bundle }))
    .sort((a, b) => (facet === "thickness" ? a.value - b.value : a.label.localeCompare(b.label)));
  return (
    <ChoiceModal
      visible
      title={t(titleKey)}
      options={[{ value: null, label: t("home.all") }, ...options]}
      value={chosen && keyOf(chosen)}
      onChoose={(value) => onChoose(options.find((option) => option.value === value)?.bundle ?? null)}
      onClose={onClose}
    />
  );
}
