import ipaddr from "ipaddr.js";

/** What a caller's attempts are counted against: an IPv4 address, or the /64 that one IPv6 caller has all of. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === "ipv4" ? parsed.toString() : parsed.parts.slice(0, 4).join(":");
}
