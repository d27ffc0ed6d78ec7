import { SOCKET_PROTOCOL } from '@pgc/shared';
import { acceptLanguage } from './languages';

/** React Native takes headers in a third argument, which browsers ignore. */
type WithHeaders = new (url: string, protocols: string[], options: object) => WebSocket;

const headers = acceptLanguage ? { 'Accept-Language': acceptLanguage } : {};

export const openSocket = (url: string, token: string) =>
  new (WebSocket as WithHeaders)(url, [SOCKET_PROTOCOL, token], { headers });
