import { buildServer } from './lib/buildServer.mjs';
import { buildWeb } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';

install();
await buildServer();
buildWeb();
await import('../dist/cli.js');
