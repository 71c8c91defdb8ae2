// Prints ZPL with an independent renderer, and scans the result with an independent reader.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { ready } from "zpl-renderer-js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

/** Resolves to a PNG of the 4 x 6 in label. */
export async function printTag(zpl, dotsPerMm = 8) {
  const { api } = await ready;
  return Buffer.from(await api.zplToBase64Async(zpl, 101.6, 152.4, dotsPerMm), "base64");
}

/** Resolves to [{format, text, position}] for the barcodes in a PNG. */
export const scan = (png) => readBarcodes(png, { formats: ["Code128", "QRCode"], textMode: "Plain" });
