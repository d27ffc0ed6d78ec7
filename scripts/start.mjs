import { build, install } from './setup.mjs';

install();
build();

// In this process, which replaces npm's shell where there is `exec`, so that signals reach it.
await import('../apps/api/dist/main.js');
