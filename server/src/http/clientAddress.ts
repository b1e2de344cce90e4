import ipaddr from 'ipaddr.js';

// One subscriber commonly controls a whole /64, and so could use a new address for every request.
const IPV6_PREFIX_LENGTH = 64;
// As in "192.0.2.1:4711" and "[2001:db8::1]:4711".
const ADDRESS_WITH_PORT = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/;

/** Returns the value under which rate limits count `address`, or null if it is not an IP address. */
export function normalizeClientAddress(address = ''): string | null {
  const host = address.trim().replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) {
    return null;
  }
  const ipAddress = ipaddr.process(host);
  return ipAddress.kind() === 'ipv4'
    ? ipAddress.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${host}/${IPV6_PREFIX_LENGTH}`).toString();
}
