import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Api } from '@/api/api';
import { runningTurns } from '@/app/chat/runningTurns';
import type { Services } from '@/services';
import { cannotListen } from '@/setupError';

/** Prometheus metrics on a port of their own. Labels hold route patterns, never addresses, users or text. */
export async function serveMetrics(
    api: Api,
    services: Services,
    address: { host: string; port: number },
): Promise<void> {
    const registry = new Registry();
    collectDefaultMetrics({ register: registry });

    function gauge(name: string, help: string, read: () => number): void {
        const metric: Gauge = new Gauge({ name, help, registers: [registry], collect: () => metric.set(read()) });
    }
    gauge('gateway_running_turns', 'Turns in progress on this instance', () => runningTurns(services).size);
    gauge('gateway_scanner_ready', '1 while a scanner worker is ready', () => Number(services.scanner.isReady()));

    const requests = new Histogram({
        name: 'gateway_request_duration_seconds',
        help: 'Time to the end of a response, streams included',
        labelNames: ['method', 'route', 'status'],
        buckets: [0.01, 0.05, 0.25, 1, 5, 30, 120],
        registers: [registry],
    });
    api.addHook('onResponse', (request, reply, done) => {
        requests.observe(
            { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode },
            reply.elapsedTime / 1_000,
        );
        done();
    });

    const server = createServer(async (request, response) => {
        if (request.url !== '/metrics') return response.writeHead(404).end();
        return response.writeHead(200, { 'content-type': registry.contentType }).end(await registry.metrics());
    });
    await once(server.listen(address), 'listening').catch(
        cannotListen(address, 'GATEWAY_METRICS_PORT or GATEWAY_METRICS_HOST'),
    );
    services.lifecycle.onStop(() => server.close().closeAllConnections());
}
