import { build, install } from './setup.mjs';

install();
build();

// In this process, so that a signal sent to `npm start` reaches the server.
await import('../apps/api/dist/main.js');
