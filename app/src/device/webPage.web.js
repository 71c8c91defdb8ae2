import { i18n } from "../i18n";

const declareLanguage = (language) => (document.documentElement.lang = language);

/** Tells screen readers the page's language, and lets the page open offline, which browsers allow only over HTTPS. */
export function setUpWebPage() {
  declareLanguage(i18n.language);
  i18n.on("languageChanged", declareLanguage);
  if (__DEV__) return;
  navigator.serviceWorker?.register("/service-worker.js").catch((error) => console.warn("No offline page", error));
}
