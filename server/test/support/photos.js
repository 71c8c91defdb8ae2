import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { INSTRUCTIONS_MARK } from "./stand-in-analyser.js";

/** A plain picture, as a sharp instance. */
export const blankPicture = (width = 1000, height = 750) =>
  sharp({ create: { width, height, channels: 3, background: "#b08850" } });

const blankJpeg = await blankPicture().jpeg().toBuffer();

/**
 * A JPEG that tells the stand-in analyser what to do:
 * `{boards = 20, markers = true, fault: "throw" | "damaged" | "crash" | "hang", waitForFile, delayMs}`,
 * and the rest of the scene that its `gridAnalysis` takes.
 */
export function testPhoto(instructions = {}) {
  return Buffer.concat([blankJpeg, Buffer.from(INSTRUCTIONS_MARK + JSON.stringify(instructions))]);
}

/** Returns `{photo, release()}`. The photo's analysis does not end until it is released. */
export function heldPhoto(folder, instructions = {}) {
  const waitForFile = join(folder, `release-${randomUUID()}`);
  return { photo: testPhoto({ ...instructions, waitForFile }), release: () => writeFile(waitForFile, "") };
}
