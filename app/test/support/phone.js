import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { useConnectionStore } from "../../src/state/connectionStore";
import { openCache } from "../../src/state/measurementsStore";
import { loadQueue, useQueueStore } from "../../src/state/queueStore";
import { beginSession, setServerAddress } from "../../src/state/sessionStore";
import { useWorkStore } from "../../src/state/workStore";
import { keepCapture, queueBundle } from "../../src/sync/outbox";
import { newId } from "../../src/utils/newId";
import { standInServer } from "./standInServer";

const person = (role) => ({ id: `${role}-1`, accountId: "account-1", displayName: role, role, language: "device" });

export const MEASURER = person("measurer");
export const SUPERVISOR = person("supervisor");

export const FORM = {
  bundleCode: "1",
  lumberType: "edged",
  species: "Spruce",
  grade: null,
  thicknessMm: 38,
  defaultLengthMm: 4000,
  extraLengthsMm: [3000],
  units: "metric",
  referenceType: "marker_pair",
  notes: null,
};

/** A measurement as the server gives it. */
export function measurementOf({ boardCount = 2, ...fields } = {}) {
  const boardAt = (index) => ({
    id: newId(),
    index: index + 1,
    polygon: [0, 1, 2, 3].map((corner) => [100 * index + (corner % 3 ? 90 : 0), corner < 2 ? 0 : 38]),
    source: "ai",
    widthMm: 90,
    lengthMm: 4000,
    deleted: false,
  });
  const now = new Date().toISOString();
  return {
    ...FORM,
    id: newId(),
    createdBy: MEASURER.id,
    createdByName: MEASURER.displayName,
    createdAt: now,
    updatedAt: now,
    status: "draft",
    version: 1,
    boardCount,
    volumeM3: 0.01368 * boardCount,
    boardFeet: 5.8 * boardCount,
    warnings: [],
    photoId: "photo-1",
    photoWidth: 4000,
    photoHeight: 3000,
    boards: Array.from({ length: boardCount }, (_, index) => boardAt(index)),
    statusEvents: [],
    survey: {},
    ...fields,
  };
}

export function emptyFolder(folder) {
  new Directory(folder).list().forEach((entry) => entry.delete());
}

export async function signInAs(user) {
  beginSession({ token: `token-of-${user.id}`, user });
  await openCache(user.id);
}

/** Wipes the phone and signs the measurer in, offline, so that nothing is sent until a test says so. Gives the server. */
export async function freshPhone() {
  await AsyncStorage.clear();
  [Paths.document, Paths.cache].forEach(emptyFolder);
  useWorkStore.setState({ byUser: {} });
  useConnectionStore.setState({ online: false });
  setServerAddress("https://lumber.example.com");
  await loadQueue();
  await signInAs(MEASURER);
  return standInServer(MEASURER);
}

/** A photo where the camera leaves it: in the cache. */
export function cameraPhoto(content) {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write(content);
  return { uri: file.uri };
}

/** Photographs and queues one bundle for each code; its photo holds the text "photo of CODE". */
export async function queueBundles(...codes) {
  for (const bundleCode of codes) {
    await queueBundle(await keepCapture(cameraPhoto(`photo of ${bundleCode}`)), { ...FORM, bundleCode });
  }
}

export const queue = () => useQueueStore.getState().items;
