import { isIPv6 } from 'node:net';

/** What a limit per IP counts by. One IPv6 caller has a whole /64 of addresses to choose from. */
export function networkOf(ip = ''): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/, '');
  if (!isIPv6(address)) return address;

  const [head = [], tail = []] = address.split('::').map((half) => (half ? half.split(':') : []));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
