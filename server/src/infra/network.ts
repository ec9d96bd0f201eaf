import ipaddr from 'ipaddr.js';
import { keyedHash } from './secret';

/** What counts as one caller: an IPv4 address, or the IPv6 /64 in which a device picks its own. */
export function networkOf(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

/** The form in which a caller's network may be stored. */
export const hashNetwork = ({ secret }: { secret: string }, { ip }: { ip: string }): string =>
  keyedHash(secret, 'network', networkOf(ip));
