// Builds the server and the web app; `node scripts/build.mjs server` builds only the first.
import { buildServer } from './lib/buildServer.mjs';
import { buildWeb } from './lib/buildWeb.mjs';

const isWhole = process.argv[2] !== 'server';
await buildServer({ prune: isWhole });
if (isWhole) buildWeb();
