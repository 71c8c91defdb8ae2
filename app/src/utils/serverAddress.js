const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** A typed address as a base URL with no slash at its end, or null. Without a scheme it is taken as HTTPS. */
export function parseServerAddress(text) {
  const typed = text.trim();
  try {
    const url = new URL(typed.includes("://") ? typed : `https://${typed}`);
    return /^https?:$/.test(url.protocol) ? url.origin + url.pathname.replace(/\/+$/, "") : null;
  } catch {
    return null;
  }
}

/** Whether an address leads to this device itself. */
export const isLoopback = (address) => LOOPBACK.test(new URL(address).hostname);

/** Whether others on the network could read what is sent to this address. */
export const isExposed = (address) => address.startsWith("http:") && !isLoopback(address);
