// Noto Sans covers Latin, Greek and Cyrillic, and Noto Sans SC covers Chinese. Each file is opened when first needed.
import { createRequire } from "node:module";
import { openSync } from "fontkit";

const { resolve } = createRequire(import.meta.url);

const FAMILIES = ["noto-sans/%/NotoSans_%.ttf", "noto-sans-sc/%/NotoSansSC_%.ttf"];
const WEIGHTS = { regular: "400Regular", bold: "700Bold" };
const REPLACEMENT_CHARACTER = "\ufffd";

const opened = new Map();

function open(family, weight) {
  const name = family.replaceAll("%", WEIGHTS[weight]);
  if (!opened.has(name)) {
    const path = resolve(`@expo-google-fonts/${name}`);
    opened.set(name, { path, face: openSync(path) });
  }
  return opened.get(name);
}

/**
 * How to draw a character in a weight ("regular" or "bold"): {font: {path, face}, character}. A character that no font
 * has becomes U+FFFD, which a reader knows as "could not be shown".
 */
export function drawable(character, weight) {
  const codePoint = character.codePointAt(0);
  const family = FAMILIES.find((candidate) => open(candidate, weight).face.hasGlyphForCodePoint(codePoint));
  return { font: open(family ?? FAMILIES[0], weight), character: family ? character : REPLACEMENT_CHARACTER };
}
