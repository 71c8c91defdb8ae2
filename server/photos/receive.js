import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import multipart from "@fastify/multipart";
import { MAX_PHOTO_BYTES } from "../../vision/node/photo.js";
import { ApiError } from "../errors.js";
import { remove } from "../files/store.js";
import { ORIGINAL_FILE } from "./renditions.js";

const LIMITS = { files: 2, fileSize: MAX_PHOTO_BYTES, fields: 40, fieldSize: 32 * 1024 };
const MAX_ANALYSIS_BYTES = 4 * 1024 * 1024;
const MAX_REQUEST_BYTES = LIMITS.fileSize + MAX_ANALYSIS_BYTES + LIMITS.fields * LIMITS.fieldSize;

function photoTooLarge() {
  const message = `The photo is larger than the limit of ${MAX_PHOTO_BYTES / 1e6} MB.`;
  return new ApiError("photo_too_large", { field: "photo", message });
}

/** The start of a file as text. The rest is read and dropped, so that the parts behind it still arrive. */
async function readStart(file, maxBytes) {
  const chunks = [];
  let room = maxBytes;
  for await (const chunk of file) {
    if (room > 0) chunks.push(chunk.subarray(0, room));
    room -= chunk.length;
  }
  return Buffer.concat(chunks).toString();
}

/** Streams the photo into `folder`, and resolves to the other fields. */
async function readForm(request, folder) {
  const fields = {};
  let hasPhoto = false;
  for await (const part of request.parts()) {
    if (part.type === "field") {
      fields[part.fieldname] = part.value;
    } else if (part.fieldname === "analysis") {
      part.file.once("limit", () => part.file.destroy(new ApiError("body_too_large", { field: "analysis" })));
      fields.analysis = await readStart(part.file, MAX_ANALYSIS_BYTES);
    } else if (hasPhoto) {
      throw new ApiError("bad_request", { message: "Send one photo at a time." });
    } else if (part.fieldname === "photo") {
      part.file.once("limit", () => part.file.destroy(photoTooLarge()));
      await pipeline(part.file, createWriteStream(join(folder, ORIGINAL_FILE), { flush: true }));
      hasPhoto = true;
    } else {
      break;
    }
  }
  if (!hasPhoto) throw new ApiError("photo_missing", { field: "photo" });
  return fields;
}

/** A failure that is neither a refusal nor the file system's is the parser's, or the sender hanging up. */
function blameSender(error) {
  if (error instanceof ApiError || error.syscall) return error;
  return new ApiError("bad_request", { message: `The form could not be read: ${error.message}` });
}

async function receivePhoto(request) {
  if (!request.isMultipart()) throw new ApiError("bad_request", { message: "Send the photo as multipart/form-data." });
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) throw photoTooLarge();

  const folder = request.server.files.incomingPath();
  try {
    await mkdir(folder);
    request.body = await readForm(request, folder);
    request.incomingFolder = folder;
  } catch (error) {
    await remove(folder);
    // Many clients read no reply until they have sent everything, so the rest is let through and dropped.
    request.raw.unpipe().resume();
    throw blameSender(error);
  }
}

async function removeUnadoptedPhoto(request) {
  if (request.incomingFolder) await remove(request.incomingFolder);
}

/**
 * Makes every route of this plugin take a multipart form with a `photo`. The photo goes straight to the disk, into
 * `request.incomingFolder`, and the other fields become `request.body`.
 */
export async function acceptPhotos(app) {
  await app.register(multipart, { limits: LIMITS });
  app.decorateRequest("incomingFolder", null);
  app.addHook("preValidation", receivePhoto);
  app.addHook("onSend", removeUnadoptedPhoto);
}
