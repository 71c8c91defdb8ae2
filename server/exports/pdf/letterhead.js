import { addressLine } from "../wording.js";
import { Pages, STYLES } from "./pages.js";

/** New Pages, on the paper that goes with the `units`, that begin with the mill and the title. */
export function startWithLetterhead({ account, title, units, language }) {
  const pages = new Pages({
    size: units === "imperial" ? "LETTER" : "A4",
    lang: language,
    info: { Title: title, Creator: "Lumber Measurement" },
  });
  pages.paragraph(account.name, STYLES.heading);
  if (account.address) pages.paragraph(addressLine(account), STYLES.label);
  pages.skip(4);
  pages.paragraph(title, STYLES.title);
  pages.skip(4);
  return pages;
}
