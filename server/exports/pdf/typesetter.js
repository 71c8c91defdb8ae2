// pdfkit sets a text in one font. Ours mix alphabets, so lines are broken here and set in runs of one font each.
import { sum } from "../../../core/statistics.js";
import { drawable } from "../fonts.js";

const INK = "#1C1C1E";
// A line may break after a space, and before or after any Chinese character, but not before its punctuation.
const UNBREAKABLE = /\p{Script=Han}[，。、；：！？）]* *|[^\p{Script=Han} ]+ *| +/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Sets text on a pdfkit document. A style is {size, bold, colour, align: "left" | "centre" | "right"}, in points. */
export class Typesetter {
  #pdf;
  #knownRuns = new Map();

  constructor(pdf) {
    this.#pdf = pdf;
  }

  widthOf(text, style) {
    return sum(this.#runs(text, style).map((run) => run.width));
  }

  /** Sets one line. `x` is its left end, middle or right end, by `style.align`. */
  draw(text, x, baseline, style) {
    const runs = this.#runs(text, style);
    const shareBeforeX = { left: 0, centre: 0.5, right: 1 }[style.align ?? "left"];
    let pen = x - shareBeforeX * sum(runs.map((run) => run.width));
    this.#pdf.fillColor(style.colour ?? INK);
    for (const run of runs) {
      this.#pdf
        .font(run.font.path, style.size)
        .text(run.text, pen, baseline, { lineBreak: false, baseline: "alphabetic" });
      pen += run.width;
    }
  }

  /** Breaks text into lines no wider than `width`. */
  wrap(text, width, style) {
    const fits = (line) => this.widthOf(line.trimEnd(), style) <= width;
    return text.split("\n").flatMap((paragraph) => {
      const words = paragraph.replaceAll("\t", " ").match(UNBREAKABLE) ?? [];
      const lines = [""];
      for (const piece of words.flatMap((word) => (fits(word) ? [word] : [...word]))) {
        if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
      return lines.map((line) => line.trimEnd());
    });
  }

  /** [{font, text, width}]. Tables repeat their cells, and measuring is most of the cost of setting them. */
  #runs(text, { size, bold }) {
    const weight = bold ? "bold" : "regular";
    const key = `${weight} ${size} ${text}`;
    if (!this.#knownRuns.has(key)) {
      const measured = (run) => ({ ...run, width: this.#pdf.font(run.font.path, size).widthOfString(run.text) });
      this.#knownRuns.set(key, splitByFont(text, weight).map(measured));
    }
    return this.#knownRuns.get(key);
  }
}

function splitByFont(text, weight) {
  const runs = [];
  for (const wanted of text.replace(INVISIBLE, "")) {
    const { font, character } = drawable(wanted, weight);
    if (runs.at(-1)?.font === font) runs.at(-1).text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}
