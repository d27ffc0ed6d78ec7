import { SOCKET_PROTOCOL } from '@pgc/shared';

export const openSocket = (url: string, token: string) =>
  new WebSocket(url, [SOCKET_PROTOCOL, token]);
