import { i18n } from "../i18n";
import { useUpdateStore } from "../state/updateStore";

const UPDATE_CHECK_MS = 10 * 60 * 1000;

const declareLanguage = (language) => (document.documentElement.lang = language);

// A script's name holds a hash of its content.
const scriptsOf = (page) => [...page.querySelectorAll("script[src]")].map((script) => script.getAttribute("src"));

/** With a service worker, the page that is fetched here is the one that a reload would get from it. */
async function checkForUpdate() {
  const html = await (await fetch("/", { cache: "no-cache" })).text();
  const page = new DOMParser().parseFromString(html, "text/html");
  const isOurs = page.querySelector("#root") !== null;
  const running = scriptsOf(document);
  if (isOurs && scriptsOf(page).some((script) => !running.includes(script))) {
    useUpdateStore.setState({ reload: () => location.reload() });
  }
}

function watchForUpdates() {
  // Offline, both fail, and the next check will do.
  const check = () =>
    Promise.allSettled([
      checkForUpdate(),
      navigator.serviceWorker?.getRegistration().then((worker) => worker.update()),
    ]);
  setInterval(check, UPDATE_CHECK_MS);
  document.addEventListener("visibilitychange", () => document.hidden || check());
  navigator.serviceWorker?.addEventListener("controllerchange", check);
}

/** Tells screen readers the page's language, and lets the page open offline, which browsers allow only over HTTPS. */
export function setUpWebPage() {
  declareLanguage(i18n.language);
  i18n.on("languageChanged", declareLanguage);
  if (__DEV__) return;
  watchForUpdates();
  navigator.serviceWorker?.register("/service-worker.js").catch((error) => console.warn("No offline page", error));
}
