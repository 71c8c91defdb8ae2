import { shareAsync } from "expo-sharing";
import { cacheFile } from "./cacheFile";

/** Hands a file {name, contentType, content} to the system's share sheet. */
export async function shareFile(file) {
  await shareAsync(await cacheFile(file), { mimeType: file.contentType, dialogTitle: file.name });
}
