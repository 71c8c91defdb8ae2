/** A file's name, such as "bundle-1042.pdf": safe on any system, and keeping letters of any alphabet. */
export function fileNameFor(name, extension, kind = "bundle") {
  const words = name.match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
  return `${[kind, ...words].join("-")}.${extension}`;
}
