import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** A random uuid. expo-crypto's own randomUUID is missing in a browser on plain HTTP; its random bytes are not. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
