import { createClient } from './client/create-client';
import { device } from './native/device';
import { defaultServerUrl } from './native/server-address';

export const client = createClient(device, defaultServerUrl);

void client.start();
