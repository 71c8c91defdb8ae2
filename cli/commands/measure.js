import { readFile, stat } from "node:fs/promises";
import { extname, format, parse, resolve } from "node:path";
import { getSystemErrorMap } from "node:util";
import { InvalidArgumentError } from "commander";
import { startingPointOf } from "../../core/analysis.js";
import { LIMITS, MARKER_SIDE_MM } from "../../core/limits.js";
import { deriveMeasurement } from "../../core/measurement.js";
import { parseLength, parseThickness } from "../../core/units.js";
import { jsonReport, textReport } from "../report.js";
import { RULE_OPTIONS, ruleOfOptions } from "../rule-options.js";

const OVERLAY_EXTENSIONS = [".jpg", ".jpeg", ".png", ".webp"];

const sizeWithin =
  (parseSize, { min, max }) =>
  (text) => {
    const mm = parseSize(text, "metric");
    if (mm === null || mm < min || mm > max) throw new InvalidArgumentError(`It must be from ${min} to ${max} mm.`);
    return mm;
  };

function stackIds(text) {
  if (/^\s*\d+(\s*,\s*\d+)*\s*$/.test(text)) return text.split(",").map(Number);
  throw new InvalidArgumentError("It must be stack numbers with commas between, such as 0,2.");
}

function overlayFile(path) {
  if (OVERLAY_EXTENSIONS.includes(extname(path).toLowerCase())) return path;
  throw new InvalidArgumentError(`It must end in one of ${OVERLAY_EXTENSIONS.join(", ")}.`);
}

// With several photos, each overlay gets the photo's place in the list: tally-1.jpg, tally-2.jpg.
function overlayPaths(path, photos) {
  const { dir, name, ext } = parse(path);
  const paths = photos.map((_, i) => (photos.length === 1 ? path : format({ dir, name: `${name}-${i + 1}`, ext })));
  const clash = paths.find((overlay) => photos.some((photo) => resolve(photo) === resolve(overlay)));
  if (clash) throw new Error(`The overlay ${clash} would replace a photo. Give it another name.`);
  return paths;
}

async function readPhoto(path) {
  const { checkPhotoSize } = await import("../../vision/node/photo.js");
  const file = await stat(path);
  if (file.isFile()) checkPhotoSize(file.size);
  return readFile(path);
}

async function measurePhoto(path, form, { json, overlayPath, chosenStacks }) {
  const bytes = await readPhoto(path);
  const { analysePhoto } = await import("../../vision/node/analyse.js");
  const analysis = await analysePhoto(bytes);
  const unknown = chosenStacks?.find((id) => !analysis.survey.stacks.some((stack) => stack.id === id));
  if (unknown !== undefined) throw new Error(`There is no stack ${unknown}.`);
  const derived = deriveMeasurement({ ...startingPointOf(analysis), form, choices: { chosenStacks } });
  const measurement = { ...derived, modelVersion: analysis.modelVersion };
  console.log(json ? jsonReport(path, measurement) : textReport(path, measurement, form));
  if (!overlayPath) return;
  const { drawOverlay } = await import("../../vision/node/overlay.js");
  await (await drawOverlay(bytes, measurement.boards, measurement.leftOut)).toFile(overlayPath);
}

const causeOf = (error) => getSystemErrorMap().get(error.errno)?.[1] ?? error.message.replaceAll("\n", "; ");

export function register(program) {
  const command = program
    .command("measure")
    .description("find and measure the boards in photos of bundle ends")
    .argument("<photo...>", "JPEG, PNG, WebP, HEIC or AVIF files")
    .requiredOption(
      "--thickness <size>",
      'board thickness: 25, "25,4" or "5/4 in"',
      sizeWithin(parseThickness, LIMITS.thicknessMm),
    )
    .requiredOption("--length <size>", 'board length: 3000, "3 m" or "10 ft"', sizeWithin(parseLength, LIMITS.lengthMm))
    .option("--unedged", "the boards have wane; see --unedged-width")
    .option("--no-markers", "ignore any markers, and take the scale from the thickness")
    .option(
      "--marker-side <size>",
      "the side of a marker's black square, as taped",
      sizeWithin(parseThickness, LIMITS.markerSideMm),
      MARKER_SIDE_MM,
    )
    .option("--stacks <ids>", "count these stacks as the bundle: 0,2", stackIds)
    .option("--json", "print one line of JSON for each photo")
    .option("--overlay <file>", "draw the numbered outlines on a copy of the photo", overlayFile)
    .action(async (photos, { thickness, length, unedged, markers, markerSide, stacks, json, overlay, ...rule }) => {
      const form = {
        thicknessMm: thickness,
        defaultLengthMm: length,
        lumberType: unedged ? "unedged" : "edged",
        referenceType: markers ? "marker_pair" : "none",
        markerSideMm: markerSide,
        ...ruleOfOptions(rule),
      };
      const overlays = overlay ? overlayPaths(overlay, photos) : [];
      for (const [i, photo] of photos.entries()) {
        try {
          await measurePhoto(photo, form, { json, overlayPath: overlays[i], chosenStacks: stacks });
        } catch (error) {
          console.error(`error: ${photo}: ${causeOf(error)}`);
          process.exitCode = 1;
        }
      }
    });
  for (const option of RULE_OPTIONS) command.addOption(option);
}
