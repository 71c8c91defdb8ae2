// Where sign-up is open, anyone can set a webhook, so a webhook must not become a way into the server's own network.
import { lookup as systemLookup } from "node:dns";
import ipaddr from "ipaddr.js";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

export class PrivateAddressError extends Error {}

/** Whether an IP address is anything but an ordinary one on the internet. */
export function isPrivateAddress(text) {
  const address = ipaddr.process(text);
  return address.range() !== "unicast" || (address.kind() === "ipv6" && !address.match(GLOBAL_IPV6));
}

/** Whether a URL is private on its face. What a name stands for is checked at each connection, by `publicLookup`. */
export function namesPrivateHost(url) {
  const host = new URL(url).hostname.replace(/^\[|\]$|\.$/g, "");
  return ipaddr.isValid(host) ? isPrivateAddress(host) : /(^|\.)localhost$/.test(host);
}

/**
 * A `lookup` for sockets that fails for a name with any private address. The socket connects to the very addresses
 * that were checked, so a name can't change its answer in between.
 */
export function publicLookup(hostname, options, done, lookup = systemLookup) {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) done(error);
    else if (addresses.some(({ address }) => isPrivateAddress(address))) done(new PrivateAddressError(hostname));
    else if (options.all) done(null, addresses);
    else done(null, addresses[0].address, addresses[0].family);
  });
}
