import { tallyAfter } from "../../editing/edits";

// The words for each field of the form: [its label's key, its value as text].
const FIELDS = {
  bundleCode: ["trade.terms.bundleCode"],
  species: ["trade.terms.species"],
  grade: ["trade.terms.grade"],
  notes: ["trade.terms.notes"],
  lumberType: ["trade.terms.lumberType", (value, t) => t(`trade.lumberTypes.${value}`)],
  units: ["bundle.units", (value, t) => t(`bundle.unitSystems.${value}`)],
  referenceType: ["bundle.reference", (value, t) => t(`bundle.referenceTypes.${value}`)],
  thicknessMm: ["trade.terms.thickness", (mm, _, format) => format.thickness(mm)],
  tallyRule: ["trade.terms.tallyRule", (value, t) => t(`trade.tallyRules.${value}`)],
  unedgedWidth: ["trade.terms.unedgedWidth", (value, t) => t(`trade.unedgedWidths.${value}`)],
  nominalWidthsMm: ["trade.terms.nominalWidths", (widths, _, format) => widths.map(format.width).join("; ")],
  thicknessInQuarters: ["rule.quarters", (isInQuarters) => (isInQuarters ? "✓" : "–")],
  defaultLengthMm: ["bundle.defaultLength", (mm, _, format) => format.length(mm)],
  extraLengthsMm: ["unsent.extraLengths", (lengths, _, format) => lengths.map(format.length).join(", ")],
};

function describeField(name, value, { t, format, measurement }) {
  const [labelKey = "bundle.title", write = (text) => text] = FIELDS[name] ?? [];
  const [mine, now] = [value, measurement?.[name]].map((one) => (one == null ? null : write(one, t, format)) || "–");
  return `${t(labelKey)}: ${measurement && now !== mine ? `${now} → ${mine}` : mine}`;
}

function describeChange(edit, words) {
  const { t, format } = words;
  const size = (term, text) => `${t(`trade.terms.${term}`)} ${text}`;
  switch (edit.type) {
    case "changeForm":
      return Object.entries(edit.changes)
        .map(([name, value]) => describeField(name, value, words))
        .join("\n");
    case "setLength":
      return edit.lengthMm === null ? t("bundle.defaultLength") : size("length", format.length(edit.lengthMm));
    case "setWidth":
      return size("width", format.width(edit.widthMm));
    case "replace":
      return t(edit.parts.length > 1 ? "unsent.edits.split" : "unsent.edits.merge");
    default:
      return t([`unsent.edits.${edit.type}`, "unsent.edits.other"]);
  }
}

/**
 * Makes a function that puts one of a history's edits in words. Boards have the numbers that `measurement` shows, and
 * those that it lacks the numbers that they had when they were edited.
 */
export function editDescriber({ base, done }, measurement, t, format) {
  const sheets = [base && tallyAfter(base, done), base, measurement];
  const counted = sheets.flatMap((sheet) => sheet?.boards ?? []).filter((board) => !board.deleted);
  const numbers = new Map(counted.map(({ id, index }) => [id, index]));
  return (edit) => {
    const change = describeChange(edit, { t, format, measurement });
    if (!edit.ids?.length) return change;
    const listed = edit.ids.map((id) => numbers.get(id) ?? "?").join(", ");
    return `${t(edit.ids.length > 1 ? "unsent.boards" : "unsent.board", { numbers: listed })}: ${change}`;
  };
}
