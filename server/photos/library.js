import { existsSync } from "node:fs";
import { join } from "node:path";
import { ApiError } from "../errors.js";
import { measurementFolder } from "../files/store.js";
import { createProcessPool } from "../process-pool.js";
import { ORIGINAL_FILE, renditionFile } from "./renditions.js";

// Two, so that uploads go on while a huge photo is being drawn.
const DECODERS = { size: 2, timeoutSeconds: 120 };

/** The folder of a measurement's present photo, relative to the file store. */
export const photoFolder = (measurement) => `${measurementFolder(measurement)}/${measurement.photoId}`;

/** Whether an error from a child process blames the photo itself, with one of the `photo_` codes. */
export const isPhotoFault = (error) => String(error.code).startsWith("photo_");

/** Keeps each photo as it was uploaded, and draws the renditions that are served in its place. */
export class PhotoLibrary {
  #files;
  #decoders = createProcessPool(new URL("./process.js", import.meta.url), DECODERS);
  #drawing = new Map();

  constructor(files) {
    this.#files = files;
  }

  originalPath(measurement) {
    return this.#files.locate(photoFolder(measurement), ORIGINAL_FILE);
  }

  /**
   * Decodes a received photo, which proves it readable, and leaves its thumbnail beside it.
   * Resolves to `{photoWidth, photoHeight}`.
   */
  async examine(incomingFolder) {
    const original = join(incomingFolder, ORIGINAL_FILE);
    const thumbnail = join(incomingFolder, renditionFile("thumbnail"));
    try {
      const { width, height } = await this.#decoders.run("render", original, "thumbnail", thumbnail);
      return { photoWidth: width, photoHeight: height };
    } catch (error) {
      throw isPhotoFault(error) ? new ApiError(error.code, { field: "photo", message: error.message }) : error;
    }
  }

  /** Resolves to the path of one of the RENDITIONS, which is drawn the first time that it is asked for. */
  async rendition(measurement, size) {
    const path = this.#files.locate(photoFolder(measurement), renditionFile(size));
    if (existsSync(path)) return path;
    if (!this.#drawing.has(path)) {
      const drawing = this.#draw(measurement, size, path).finally(() => this.#drawing.delete(path));
      this.#drawing.set(path, drawing);
    }
    await this.#drawing.get(path);
    return path;
  }

  async #draw(measurement, size, path) {
    const original = this.originalPath(measurement);
    try {
      await this.#files.create(path, (target) => this.#decoders.run("render", original, size, target));
    } catch (error) {
      throw error.code === "ENOENT" ? new ApiError("not_found", { message: "The photo is gone." }) : error;
    }
  }

  close() {
    return this.#decoders.close();
  }
}
