// A child process that decodes photos. HEIC decoding blocks, and a huge photo takes much memory.
import { readFile, writeFile } from "node:fs/promises";
import workerpool from "workerpool";
import { damagedPhoto, inspectPhoto, openPhoto } from "../../vision/node/photo.js";
import { RENDITIONS } from "./renditions.js";

workerpool.worker({
  /** Writes an upright JPEG without metadata. Resolves to the `{width, height}` of the upright original. */
  async render(originalPath, size, targetPath) {
    const bytes = await readFile(originalPath);
    const { width, height } = await inspectPhoto(bytes);
    const { longestSide, quality } = RENDITIONS[size];
    const photo = await openPhoto(bytes);
    const jpeg = await photo
      .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
      // Optimising holds the whole picture, which at full size can take over 1 GB.
      .jpeg({ quality, optimiseCoding: longestSide !== null })
      .toBuffer()
      .catch((cause) => Promise.reject(damagedPhoto(cause)));
    await writeFile(targetPath, jpeg, { flush: true });
    return { width, height };
  },
});
