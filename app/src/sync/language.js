import { updateProfile } from "../api/account";
import { changeSettings } from "../state/settingsStore";
import { changeWork, currentWork } from "../state/workStore";

/** Tells the server of a language that was chosen on this phone, so that it holds on the user's next one. */
export async function pushLanguage() {
  const { unsentLanguage } = currentWork();
  if (!unsentLanguage) return;
  await updateProfile({ language: unsentLanguage });
  if (currentWork().unsentLanguage === unsentLanguage) await changeWork({ unsentLanguage: null });
}

/** Switches the app to a language, or to "device". Without a connection, a later sync tells the server. */
export function chooseLanguage(language) {
  changeSettings({ language });
  changeWork({ unsentLanguage: language });
  pushLanguage().catch(() => {});
}
