import { networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';
import { useAgent } from 'request-filtering-agent';
import type { Settings } from '../../platform/settings/settings';

export type GuardSettings = Pick<Settings, 'publicUrl' | 'port' | 'linkPreviewAllow'>;

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

const portOf = (url: URL) => Number(url.port || (url.protocol === 'https:' ? 443 : 80));

const ownAddresses = () =>
  Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.map(({ address }) => address),
  );

/** Our own links carry invite codes and tokens, and one with a user name carries a credential. */
export function isFetchable(url: URL, settings: GuardSettings): boolean {
  const isWeb = url.protocol === 'http:' || url.protocol === 'https:';
  const own = new URL(settings.publicUrl);
  const isOurs = url.hostname.replace(/\.$/, '') === own.hostname && url.port === own.port;
  return isWeb && !isOurs && !url.username && !url.password;
}

function isPublic(address: ipaddr.IPv4 | ipaddr.IPv6): boolean {
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** Public addresses pass, and those that the host has allowed, but never this server itself. */
export function mayConnect(written: string, port: number, settings: GuardSettings): boolean {
  const address = ipaddr.process(written);
  const isSame = (other: string) => ipaddr.process(other).toString() === address.toString();
  if (port === settings.port && ownAddresses().some(isSame)) return false;
  return isPublic(address) || settings.linkPreviewAllow.some(isSame);
}

/**
 * An agent that checks the address it is about to connect to, so a name that resolves differently
 * the second time gains nothing.
 */
export function guardedAgent(url: URL, settings: GuardSettings) {
  return useAgent(url.href, {
    // The filter decides, since only it knows the host's exceptions.
    allowPrivateIPAddress: true,
    filter: (address) => mayConnect(address, portOf(url), settings),
  });
}
