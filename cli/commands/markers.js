import { writeFile } from "node:fs/promises";
import { Option } from "commander";
import { LANGUAGES } from "../../core/languages.js";
import { PAPER_SIZES } from "../../core/limits.js";

export function register(program) {
  program
    .command("markers")
    .description("write the printable marker sheets, as PDF")
    .argument("[file]", "where to write them", "markers.pdf")
    .addOption(new Option("--paper <size>", "only this paper size, instead of both").choices(PAPER_SIZES))
    .addOption(new Option("--language <code>", "the language of their instructions").choices(LANGUAGES).default("en"))
    .action(async (file, options) => {
      const { markerSheets } = await import("../../server/help/marker-sheet/sheet.js");
      await writeFile(file, await markerSheets(options));
      console.log(`Wrote ${file}. Print it at 100% (actual size), and check its ruler with a tape.`);
    });
}
