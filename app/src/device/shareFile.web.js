// The browser has started to save the file long before this.
const KEEP_URL_MS = 60_000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}

/** The browser's twin of shareFile.js: a phone's share sheet where there is one, and otherwise a download. */
export async function shareFile({ name, contentType, content }) {
  const file = new File([content], name, { type: contentType });
  const isPhone = matchMedia("(pointer: coarse)").matches;
  if (!isPhone || !navigator.canShare?.({ files: [file] })) return download(file);
  // Browsers refuse some types only now, and any file once the tap lies a few seconds back.
  return navigator.share({ files: [file] }).catch((error) => error.name === "AbortError" || download(file));
}
