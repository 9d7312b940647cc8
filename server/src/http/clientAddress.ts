import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/**
 * Returns the address that rate limits count against. Each trusted proxy appends its peer to
 * X-Forwarded-For, so only the last `trustedProxyCount` entries are outside the client's control.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '0.0.0.0';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addressesNearestFirst = [socketAddress, ...forwardedAddresses.toReversed()];
  const hopAddress = addressesNearestFirst[trustedProxyCount]?.trim() ?? '';
  const address = ipaddr.process(ipaddr.isValid(hopAddress) ? hopAddress : socketAddress);

  // An IPv6 subscriber controls a whole /64 network.
  if (address.kind() === 'ipv6') {
    return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
  }
  return address.toString();
}
