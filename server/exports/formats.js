export const CONTENT_TYPES = {
  csv: "text/csv; charset=utf-8",
  xls: "application/vnd.ms-excel",
  pdf: "application/pdf",
};

/**
 * For each document, the module of each of its formats. A module exports `render(content)`, which gives a Buffer. The
 * content is `{account, language, timeZone}` and what documents.js reads.
 */
export const FORMATS = {
  tally: {
    csv: () => import("./csv.js"),
    xls: () => import("./xls.js"),
    pdf: () => import("./pdf/report.js"),
  },
  packingList: {
    csv: () => import("./packing-list/csv.js"),
    xls: () => import("./packing-list/xls.js"),
    pdf: () => import("./packing-list/pdf.js"),
  },
  stock: {
    csv: () => import("./stock/csv.js"),
    xls: () => import("./stock/xls.js"),
  },
};
