import { parseCaptions } from "../utils/captions";
import { api, serverUrl } from "./client";

/** The tutorials that the server holds, in the order to watch them. */
export const TUTORIALS = ["measure", "correct", "share"];

export const tutorialVideoUrl = (id) => serverUrl(`/help/tutorials/${id}.mp4`);

/** -> [{start, end (seconds), text}] */
export async function fetchCaptions(id, language) {
  const bytes = await api.bytes(`/help/tutorials/${id}.${language}.vtt`);
  return parseCaptions(new TextDecoder().decode(bytes));
}

/** Sends {id, message, language}. The same `id` again makes no second message. */
export const sendSupportMessage = (fields) => api.post("/help/messages", fields);
