import type * as Phone from './server-address';

export const defaultServerUrl: typeof Phone.defaultServerUrl = location.origin;

export const canChooseServer: typeof Phone.canChooseServer = false;

export const allowsPlainHttp: typeof Phone.allowsPlainHttp = location.protocol === 'http:';
