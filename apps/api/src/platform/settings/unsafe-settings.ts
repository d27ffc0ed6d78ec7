import { BlockList, isIPv6 } from 'node:net';
import type { Settings } from './settings';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '').toLowerCase();
  return address === 'localhost' || loopback.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** Every reason not to start, so that all can be put right in one go. */
export function unsafeSettings(settings: Settings): string[] {
  const { tlsCert, tlsKey, tlsProxy, smtpUrl } = settings;
  const { hostname, protocol } = new URL(settings.publicUrl);
  const isExposed =
    !settings.insecureDevNetwork && !(isLoopback(settings.host) && isLoopback(hostname));
  const isWildcard = ['0.0.0.0', '[::]'].includes(hostname);

  return [
    !tlsCert !== !tlsKey && 'TLS_CERT and TLS_KEY must be set together.',
    isExposed &&
      !tlsCert &&
      tlsProxy.length === 0 &&
      'Messages would cross the network unencrypted. Set TLS_CERT and TLS_KEY, or name your TLS proxy in TLS_PROXY.',
    Boolean(isExposed || tlsCert) &&
      (protocol !== 'https:' || isWildcard) &&
      'Set PUBLIC_URL to the https:// address at which people reach this server.',
    isExposed && !smtpUrl && 'Nobody would get their verification or reset mail. Set SMTP_URL.',
  ].filter((fault) => fault !== false);
}
