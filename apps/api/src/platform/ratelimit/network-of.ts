import ipaddr from 'ipaddr.js';

/** One IPv6 household holds a whole /64, and may use a new address of it for each request. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
