// The words that both the app and the server's documents use, so that a screen and a PDF never disagree.
import de from "./de.js";
import en from "./en.js";
import es from "./es.js";
import fr from "./fr.js";
import it from "./it.js";
import ro from "./ro.js";
import ru from "./ru.js";
import zhHans from "./zh-Hans.js";

export const TEXTS = { en, de, es, fr, it, ro, "zh-Hans": zhHans, ru };

/** A text with each {{name}} replaced by its value. */
export const fillIn = (text, values) => text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
