/**
 * For each export format, its media type and its module.
 * A module exports `render({measurement, account, language, timeZone, photoPath})`, which gives a Buffer.
 */
export const FORMATS = {
  csv: { contentType: "text/csv; charset=utf-8", load: () => import("./csv.js") },
  xls: { contentType: "application/vnd.ms-excel", load: () => import("./xls.js") },
  pdf: { contentType: "application/pdf", load: () => import("./pdf/report.js"), showsPhoto: true },
};
