import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Lifecycle } from '@/lifecycle';
import { MIGRATIONS_DIR } from '@/paths';
import { SetupError } from '@/setupError';
import type { Database, Storage } from '@/storage/database';
import { Notifier } from '@/storage/notifier';

const CHANNEL = 'gateway';
const SETUP_LOCK = 7_203_114;

export async function openPostgres(connectionString: string, lifecycle: Lifecycle, log: Logger): Promise<Storage> {
    const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
    const setupTurn = await takeSetupTurn(config, lifecycle);
    await migrateWith(setupTurn);

    const pool = new pg.Pool({ ...config, max: 16, idleTimeoutMillis: 60_000 });
    // Without listeners, a database restart would end the process.
    pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
    pool.on('connect', (client) => client.on('error', () => undefined));
    lifecycle.onStop(() => pool.end());

    const sender = randomUUID();
    const notifier = new Notifier((topic, payload) => {
        pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify([sender, topic, payload])]).catch(
            () => undefined,
        );
    });
    keepListening(config, lifecycle, (message) => {
        const [from, topic, payload] = JSON.parse(message);
        if (from !== sender) notifier.deliver(topic, payload);
    });

    return {
        db: drizzle(pool) as unknown as Database,
        notifier,
        jobsConnection: { executeSql: (text, values) => pool.query(text, values) },
        endSetup: () => setupTurn.end(),
    };
}

/**
 * Instances that start together take turns at setting the database up: two that create a pg-boss queue at once
 * deadlock. The turn lasts as long as the connection that this gives.
 */
async function takeSetupTurn(config: pg.ClientConfig, lifecycle: Lifecycle): Promise<pg.Client> {
    const client = new pg.Client(config).on('error', () => undefined);
    await client.connect().catch((error) => {
        throw new SetupError(`Can't connect to the database (${error.message || error.code}); check DATABASE_URL`);
    });
    lifecycle.onStop(() => client.end());
    // So that an instance that hangs, or whose machine vanishes, doesn't keep the others from starting.
    await client.query("set idle_session_timeout = '2min'");
    await client.query('select pg_advisory_lock($1)', [SETUP_LOCK]);
    return client;
}

async function migrateWith(client: pg.Client): Promise<void> {
    await client.query('create extension if not exists vector').catch((error) => {
        throw new SetupError(
            `The database lacks pgvector (${error.message}); install it, then run "create extension vector" as a superuser`,
        );
    });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
}

function keepListening(config: pg.ClientConfig, lifecycle: Lifecycle, onMessage: (message: string) => void): void {
    let listening: pg.Client | undefined;
    lifecycle.onStop(() => listening?.end());
    lifecycle.repeat('listening for other instances', 1_000, async () => {
        if (listening) return;
        const client = new pg.Client(config);
        client.on('error', () => client.end());
        client.on('end', () => {
            if (listening === client) listening = undefined;
        });
        client.on('notification', ({ payload }) => payload && onMessage(payload));
        await client.connect();
        await client.query(`listen ${CHANNEL}`);
        listening = client;
    });
}
