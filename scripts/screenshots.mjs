import { buildServer } from './lib/buildServer.mjs';
import { buildWeb } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';
import { run } from './lib/run.mjs';
import { installBrowser } from './lib/testTools.mjs';

install();
installBrowser();
await buildServer();
buildWeb();
run('tsx', ['scripts/screenshots.ts']);
