import { csvFile } from "../csv-file.js";

const COLUMNS = ["species", "thicknessMm", "grade", "bundles", "pieces", "volumeM3", "boardFeet"];

export const render = ({ stock, language }) => csvFile(COLUMNS, stock.rows, language);
