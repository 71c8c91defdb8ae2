// Noto Sans covers Latin, Greek and Cyrillic, and Noto Sans SC covers Chinese. Each file is opened when first needed.
import { createRequire } from "node:module";
import { openSync } from "fontkit";

const { resolve } = createRequire(import.meta.url);

const REPLACEMENT_CHARACTER = "\ufffd";

function lazyFont(file) {
  const path = resolve(`@expo-google-fonts/${file}`);
  let face;
  return {
    path,
    get face() {
      return (face ??= openSync(path));
    },
  };
}

const fontsOf = (style) =>
  [`noto-sans/${style}/NotoSans_${style}.ttf`, `noto-sans-sc/${style}/NotoSansSC_${style}.ttf`].map(lazyFont);
const FONTS = { regular: fontsOf("400Regular"), bold: fontsOf("700Bold") };

/**
 * How to draw a character in a weight ("regular" or "bold"): {font: {path, face}, character}. A character that no font
 * has becomes U+FFFD, which a reader knows as "could not be shown".
 */
export function drawable(character, weight) {
  const font = FONTS[weight].find(({ face }) => face.hasGlyphForCodePoint(character.codePointAt(0)));
  return font ? { font, character } : { font: FONTS[weight][0], character: REPLACEMENT_CHARACTER };
}
