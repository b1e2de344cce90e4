import ipaddr from 'ipaddr.js';

// A name without a dot, or under a domain that is reserved for local networks.
const PRIVATE_NAME_PATTERN = /^[^.]*\.?$|\.(?:localhost|local|internal|home\.arpa)\.?$/;

/** Gives the merchant an early error. It resolves no name: the sender checks the address of every connection. */
export function hasPrivateHost(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? ipaddr.parse(host).range() !== 'unicast' : PRIVATE_NAME_PATTERN.test(host);
}
