import type { Logger } from 'pino';
import type { Api } from '@/api/api';
import { buildApi } from '@/api/buildApi';
import { Lifecycle } from '@/lifecycle';
import { startScanner } from '@/scanner/scannerPool';
import type { Services } from '@/services';
import type { Settings } from '@/settings';
import { cannotListen } from '@/setupError';
import { Cipher } from '@/storage/cipher';
import { claimDatabase } from '@/storage/claimDatabase';
import type { Storage } from '@/storage/database';
import { loadMasterKey } from '@/storage/masterKey';
import { openPostgres } from '@/storage/openPostgres';
import { startJobs } from '@/storage/startJobs';
import { startWorkers } from '@/workers';

export interface Gateway {
    url: string;
    api: Api;
    services: Services;
    stop(): Promise<void>;
}

/** Starts storage, the scanner, the workers and then the API, so that streams drain first on the way down. */
export async function startGateway(settings: Settings, log: Logger): Promise<Gateway> {
    const lifecycle = new Lifecycle(log);
    try {
        const { services, endSetup } = await startServices(settings, log, lifecycle);
        await startWorkers(services);
        const api = await buildApi(services);
        if (services.tenant.isDemo) await (await import('@/demo/startDemo')).startDemo(api, services);
        await endSetup();
        if (settings.metrics) await (await import('@/api/serveMetrics')).serveMetrics(api, services, settings.metrics);
        lifecycle.onStop(() => drain(api));
        const url = await api
            .listen({ host: settings.host, port: settings.port, backlog: 4_096 })
            .catch(cannotListen(settings, 'GATEWAY_PORT or GATEWAY_HOST'));
        return { url, api, services, stop: () => lifecycle.stop() };
    } catch (error) {
        await lifecycle.stop();
        throw error;
    }
}

/** Waits for open requests. A kept-alive connection would outlast them, so each is closed once it is idle. */
async function drain(api: Api): Promise<void> {
    const closingIdle = setInterval(() => api.server.closeIdleConnections(), 100);
    await api.close().finally(() => clearInterval(closingIdle));
}

/** The caller creates its queues and first rows, and then calls `endSetup`. */
export async function startServices(
    settings: Settings,
    log: Logger,
    lifecycle: Lifecycle,
): Promise<{ services: Services } & Pick<Storage, 'endSetup'>> {
    // The scanner's processes load while the database opens.
    const scannerStart = startScanner({ workers: settings.scanWorkers, log });
    const scannerOrNothing = scannerStart.catch(() => undefined);
    lifecycle.onStop(async () => (await scannerOrNothing)?.close());

    const { db, notifier, jobsConnection, endSetup } = settings.databaseUrl
        ? await openPostgres(settings.databaseUrl, lifecycle, log)
        : await (await import('@/storage/openEmbedded')).openEmbedded(settings.dataDir, lifecycle);
    const cipher = new Cipher(loadMasterKey(settings));
    const tenant = await claimDatabase(db, cipher, settings);
    const jobs = await startJobs(jobsConnection, lifecycle, log);
    const scanner = await scannerStart;
    return { services: { settings, log, lifecycle, db, cipher, notifier, jobs, tenant, scanner }, endSetup };
}
