import { csvFile } from "../csv-file.js";
import { productsOf } from "./parts.js";

const COLUMNS = [
  ...["bundleCode", "species", "grade", "thicknessMm", "minLengthMm", "maxLengthMm"],
  ...["pieces", "volumeM3", "boardFeet", "tallyRule"],
  ...["loadNumber", "customer", "order", "vehicle", "reference", "shippedAt"],
];

/** One row for each bundle, which repeats the load's data so that several files can be joined. */
export function render({ load, bundles, language }) {
  const rows = productsOf(bundles).flatMap(({ species, grade, lots }) =>
    lots.map((bundle) => {
      const lengths = bundle.tally.grid.rows.map(({ lengthMm }) => lengthMm);
      const [minLengthMm, maxLengthMm] = [lengths[0], lengths.at(-1)];
      return { ...bundle, ...load, species, grade, minLengthMm, maxLengthMm, loadNumber: load.number };
    }),
  );
  return csvFile(COLUMNS, rows, language);
}
