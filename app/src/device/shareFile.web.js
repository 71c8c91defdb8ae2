// The browser has started to save the file long before this.
const KEEP_URL_MS = 60_000;

/** The browser's twin of shareFile.js: the file is downloaded. */
export async function shareFile({ name, contentType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: contentType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
