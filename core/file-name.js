/** The name for a bundle's file, such as "bundle-1042.pdf": safe on any system, and keeping letters of any alphabet. */
export function fileNameFor(bundleCode, extension) {
  const words = bundleCode.match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
  return `${["bundle", ...words].join("-")}.${extension}`;
}
