#!/usr/bin/env node
import { checkSetup } from '@/checkSetup';
import { createLog } from '@/log';
import { installedVersion } from '@/paths';
import { readSettings, type Settings } from '@/settings';
import { SetupError } from '@/setupError';
import { startGateway } from '@/startGateway';

const HELP = `Usage: ai-gateway [command]

  start        Run the gateway and its web app (the default)
  check        Test the settings, database, identity provider and models
  --version    Print the version
  --help       Print this

Settings come from the environment. With none, it runs a demo on 127.0.0.1:8787.

  GATEWAY_ORGANISATION   The organisation's settings file
  DATABASE_URL           PostgreSQL with pgvector
  GATEWAY_MASTER_KEY     32 bytes in base64: openssl rand -base64 32
  GATEWAY_HOST, GATEWAY_PORT

docs/operations.md lists the rest.`;

async function start(settings: Settings): Promise<void> {
    const log = createLog(settings.logLevel);
    // Node would print the error's message, which can quote a user's text.
    process.on('uncaughtException', (err) => {
        log.fatal({ err }, 'the gateway crashed');
        process.exit(1);
    });
    const gateway = await startGateway(settings, log);
    console.log(`${gateway.services.tenant.name} is ready at ${gateway.url}/app`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => gateway.stop().then(() => process.exit(0)));
}

async function check(settings: Settings): Promise<void> {
    let isSound = true;
    for await (const { part, ok, message } of checkSetup(settings)) {
        console.log(`${ok ? 'ok  ' : 'FIX '} ${part}: ${message}`);
        isSound &&= ok;
    }
    process.exit(isSound ? 0 : 1);
}

try {
    const args = process.argv.slice(2);
    const command = args.join(' ') || 'start';
    if (args.includes('--help') || args.includes('-h')) console.log(HELP);
    else if (command === '--version') console.log(installedVersion());
    else if (command === 'start') await start(readSettings(process.env));
    else if (command === 'check') await check(readSettings(process.env));
    else throw new SetupError(`Unknown command "${command}"; see ai-gateway --help`);
} catch (error) {
    // The system's own errors, such as a folder that can't be written, are one clear line already.
    const isOneLine = error instanceof SetupError || (error instanceof Error && 'syscall' in error);
    console.error(isOneLine ? error.message : error);
    process.exit(1);
}
