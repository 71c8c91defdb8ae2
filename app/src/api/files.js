// Each call resolves to a file: {name, contentType, content (text or bytes)}.
import { fileNameFor } from "../../../core/file-name.js";
import { charactersToDraw, tagToZpl } from "../../../core/tag/zpl.js";
import { api } from "./client";

// Somebody is waiting for it, and a report is about a megabyte.
const EXPORT_TIMEOUT_MS = 60_000;

async function fetchDocument(path, request) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { url, fileName, contentType } = await api.post(`${path}/exports`, { ...request, timeZone });
  return { name: fileName, contentType, content: await api.bytes(url, { timeoutMs: EXPORT_TIMEOUT_MS }) };
}

/** A measurement's tally as "csv", "xls" or "pdf". */
export const fetchExport = (id, format, language) => fetchDocument(`/measurements/${id}`, { format, language });

export const fetchPackingList = (id, format, language) => fetchDocument(`/loads/${id}`, { format, language });

/** The stock at an ISO time, or with null as it is now. */
export const fetchStockFile = (asOf, format, language) => fetchDocument("/stock", { asOf, format, language });

/** The ZPL of a tag's layout. Letters that a label printer's font lacks are drawn from outlines that the server has. */
export async function buildTagFile(layout, bundleCode) {
  const characters = charactersToDraw(layout);
  const { glyphs } = characters ? await api.post("/glyphs", { characters }) : {};
  const name = fileNameFor(bundleCode, "zpl");
  return { name, contentType: "application/octet-stream", content: tagToZpl(layout, glyphs) };
}

/** The printable markers, for "a4" or "letter" paper. */
export async function fetchMarkerSheets(paper, language) {
  const content = await api.bytes(`/help/markers.pdf?paper=${paper}&language=${language}`);
  return { name: `markers-${paper}.pdf`, contentType: "application/pdf", content };
}
