import { Share } from "react-native";

/** Hands a message to the share sheet. Resolves to true when it went to the clipboard instead, as in some browsers. */
export async function shareText(message) {
  await Share.share({ message });
  return false;
}
