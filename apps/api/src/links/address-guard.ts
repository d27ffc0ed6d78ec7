import { networkInterfaces } from 'node:os';
import { useAgent } from 'request-filtering-agent';
import type { Settings } from '../settings/settings';

export type GuardSettings = Pick<Settings, 'publicUrl' | 'port' | 'linkPreviewAllow'>;

const portOf = (url: URL) => Number(url.port || (url.protocol === 'https:' ? 443 : 80));

function isThisMachine(address: string): boolean {
  return Object.values(networkInterfaces()).some((entries) =>
    entries?.some((entry) => entry.address === address),
  );
}

/** Our own links carry invite codes and tokens, and one with a user name carries a credential. */
export function isFetchable(url: URL, settings: GuardSettings): boolean {
  const isWeb = url.protocol === 'http:' || url.protocol === 'https:';
  const own = new URL(settings.publicUrl);
  const isOurs = url.hostname.replace(/\.$/, '') === own.hostname && url.port === own.port;
  return isWeb && !isOurs && !url.username && !url.password;
}

/**
 * An agent that judges the address it is about to connect to, so a name that resolves differently
 * the second time gains nothing. It passes public addresses and those that the host has allowed.
 */
export function guardedAgent(url: URL, settings: GuardSettings) {
  return useAgent(url.href, {
    allowIPAddressList: [...settings.linkPreviewAllow],
    filter: (address) => portOf(url) !== settings.port || !isThisMachine(address),
  });
}
