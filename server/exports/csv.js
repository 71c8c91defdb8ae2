import { csvFile } from "./csv-file.js";
import { boardRows, COLUMNS } from "./rows.js";

export const render = ({ measurement, language }) => csvFile(COLUMNS, boardRows(measurement), language);
