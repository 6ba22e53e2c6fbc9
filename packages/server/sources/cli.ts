import { createLog } from '@/log';
import { readSettings } from '@/settings';
import { SetupError } from '@/setupError';
import { startGateway } from '@/startGateway';

try {
    const settings = readSettings(process.env);
    const gateway = await startGateway(settings, createLog(settings.logLevel));
    console.log(`${gateway.services.tenant.name} is ready at ${gateway.url}/app`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => gateway.stop().then(() => process.exit(0)));
} catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
}
