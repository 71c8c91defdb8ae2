import { setStringAsync } from "expo-clipboard";

/** The browser's twin of shareText.js. Desktop browsers and pages on plain HTTP have no share sheet. */
export async function shareText(message) {
  if (!navigator.share) return setStringAsync(message);
  await navigator.share({ text: message }).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
  return false;
}
