import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the caller's IPv4 address, or their IPv6 /64 prefix: one subscriber holds all of it. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
