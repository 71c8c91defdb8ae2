const keepFromBrowser = (event) => event.preventDefault();

/**
 * The browser's twin of claimTouches.js. Even with touch-action off, Chrome takes a quick drag for a fling and then
 * swallows the next tap, such as the one on a length just after the lasso.
 */
export function claimTouches(element) {
  element?.addEventListener("touchstart", keepFromBrowser, { passive: false });
}
