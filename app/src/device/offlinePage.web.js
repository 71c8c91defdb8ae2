/** Lets the page open without a connection. Browsers offer this only over HTTPS and on localhost. */
export function keepPageOffline() {
  if (__DEV__) return;
  navigator.serviceWorker?.register("/service-worker.js").catch((error) => console.warn("No offline page", error));
}
