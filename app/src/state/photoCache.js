import { api } from "../api/client";
import { downloads } from "../device/files";

const SIZES = { preview: "previewUrl", thumbnail: "thumbnailUrl" };

const folderOf = (userId, size) => `users/${userId}/${size}`;
const nameOf = (measurement) => `${measurement.id}-${measurement.photoId}.jpg`;
const pathOf = (userId, measurement, size) => `${folderOf(userId, size)}/${nameOf(measurement)}`;

const downloading = new Map();

async function download(url, path) {
  await downloads.write(path, await api.bytes(url));
  return downloads.uri(path);
}

/** A local address of a bundle's photo at `size` ("preview" or "thumbnail"), which is downloaded the first time. */
export async function cachedPhotoUri(userId, measurement, size) {
  const path = pathOf(userId, measurement, size);
  const stored = await downloads.uri(path);
  if (stored) return stored;
  if (!downloading.has(path)) {
    const finished = download(measurement[SIZES[size]], path).finally(() => downloading.delete(path));
    downloading.set(path, finished);
  }
  return downloading.get(path);
}

/** Has an uploaded photo serve as its bundle's preview, so that correcting can go on if the signal is lost again. */
export const keepAsPreview = async (userId, measurement, photo) =>
  downloads.write(pathOf(userId, measurement, "preview"), new Uint8Array(await photo.arrayBuffer()));

export function forgetPhotos(userId, measurement) {
  return Promise.all(Object.keys(SIZES).map((size) => downloads.remove(pathOf(userId, measurement, size))));
}

/** Removes the downloaded photos of one size, but for those of `measurements`. */
export async function keepOnlyPhotosOf(userId, measurements, size) {
  const wanted = new Set(measurements.map(nameOf));
  const folder = folderOf(userId, size);
  const unwanted = (await downloads.list(folder)).filter((name) => !wanted.has(name));
  await Promise.all(unwanted.map((name) => downloads.remove(`${folder}/${name}`)));
}
