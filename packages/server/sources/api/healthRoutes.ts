import { sql } from 'drizzle-orm';
import type { Api } from '@/api/api';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

function notReady(cause: string): GatewayError {
    return new GatewayError(503, 'not_ready', cause, { retryAfterSeconds: 2 });
}

export function healthRoutes(api: Api, { db, scanner, lifecycle }: Services): void {
    api.get('/health/live', { config: { access: 'public' } }, async () => ({ status: 'live' }));

    api.get('/health/ready', { config: { access: 'public' } }, async () => {
        if (lifecycle.stopping.aborted) throw notReady('The gateway is shutting down');
        if (!scanner.isReady()) throw notReady('The scanner is starting');
        await db.execute(sql`select`).catch(() => {
            throw notReady("The database can't be reached");
        });
        return { status: 'ready' };
    });
}
