#!/usr/bin/env node
import { jobs } from '../jobs';
import { buildServer } from '../server';
import { readSettings } from '../settings/settings';

const settings = readSettings(process.env);
const server = await buildServer({ settings, jobs });
await server.listen();
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
console.log(`Private Group Chat is ready at ${settings.publicUrl}`);
