import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { documents } from "../device/files";
import { inTurn } from "../utils/concurrency";

const KEY_PREFIX = "queue:";
const FORMAT_VERSION = 1;

/**
 * Every upload that waits on this phone, oldest first, whoever made it. An item is
 * {localId, kind: "new" | "retake", measurementId, accountId, senderId, createdBy, createdByName, createdAt,
 *  payload (the form), markerSideMm, photoPath, attempts, lastError, refusal}. A `refusal` parks it until it is mended.
 * A retake's payload holds only the fields that change. It also has the whole `form`, by which it is known if its bundle
 * is deleted, and a `basis` (see editing/fate.js).
 * Once the phone has analysed the photo, the item has `analysed` (see utils/queuedBundle.js), and the analysis is a file.
 */
export const useQueueStore = create(() => ({ items: [] }));

const keyOf = (localId) => KEY_PREFIX + localId;
const takeTurn = inTurn();

async function readItems() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.map(([, text]) => JSON.parse(text)).sort((a, b) => a.position - b.position);
}

// Storage is the truth, and the store a copy of it: a change shows only once it is saved, and browser tabs agree.
function changeStorage(change) {
  return takeTurn(async () => {
    await change();
    const items = await readItems();
    if (JSON.stringify(items) !== JSON.stringify(useQueueStore.getState().items)) useQueueStore.setState({ items });
    return items;
  });
}

const writeItem = (item) => AsyncStorage.setItem(keyOf(item.localId), JSON.stringify(item));

/** Reads the queue from storage, and resolves to its items. */
export const loadQueue = () => changeStorage(() => {});

export function addToQueue(item) {
  return changeStorage(async () => {
    const position = ((await readItems()).at(-1)?.position ?? 0) + 1;
    await writeItem({ formatVersion: FORMAT_VERSION, position, attempts: 0, lastError: null, refusal: null, ...item });
  });
}

/** Changes an item, unless it has left the queue meanwhile. */
export function changeQueueItem(localId, changes) {
  return changeStorage(async () => {
    const text = await AsyncStorage.getItem(keyOf(localId));
    if (text) await writeItem({ ...JSON.parse(text), ...changes });
  });
}

/** Where the phone's analysis of an item's photo is kept. A day's outlines would not fit in a browser's AsyncStorage. */
export const analysisPathOf = ({ localId }) => `analyses/${localId}.json`;

export const readAnalysis = async (item) => JSON.parse(await documents.readText(analysisPathOf(item)));

/** Drops an item together with its photo and analysis. */
export async function removeFromQueue(item) {
  await changeStorage(() => AsyncStorage.removeItem(keyOf(item.localId)));
  await Promise.all([item.photoPath, analysisPathOf(item)].map(documents.remove));
}
