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
const NOT_PERMITTED = '42501';
const READ_ONLY = '25006';

export async function openPostgres(connectionString: string, lifecycle: Lifecycle, log: Logger): Promise<Storage> {
    const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
    const setupTurn = await takeSetupTurn(config, lifecycle, log).catch(cannotSetUp);
    await migrateWith(setupTurn).catch(cannotSetUp);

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
async function takeSetupTurn(config: pg.ClientConfig, lifecycle: Lifecycle, log: Logger): Promise<pg.Client> {
    const client = clientFor(config).on('error', () => undefined);
    await client.connect().catch((error) => {
        throw new SetupError(`Can't connect to the database (${error.message || error.code}); check DATABASE_URL`);
    });
    lifecycle.onStop(() => client.end());
    // So that an instance that hangs, or whose machine vanishes, doesn't keep the others from starting.
    await client.query("set idle_session_timeout = '2min'");
    // A role's limits would cut the wait or a migration short. Servers before 17 lack the last one.
    await client.query(
        "select set_config(name, '0', false) from pg_settings where name in ('statement_timeout', 'lock_timeout', 'transaction_timeout')",
    );
    const { rows } = await client.query('select pg_try_advisory_lock($1) as taken', [SETUP_LOCK]);
    if (!rows[0].taken) {
        log.info('waiting for another instance to finish setting the database up');
        await client.query('select pg_advisory_lock($1)', [SETUP_LOCK]);
    }
    return client;
}

function clientFor(config: pg.ClientConfig): pg.Client {
    try {
        return new pg.Client(config);
    } catch (error) {
        // A certificate file that can't be read names itself.
        if (error instanceof Error && 'syscall' in error) throw error;
        throw new SetupError(
            "DATABASE_URL isn't a valid address; check it, and write any / ? # or % in its password as %2F %3F %23 or %25",
        );
    }
}

async function migrateWith(client: pg.Client): Promise<void> {
    await client.query('create extension if not exists vector').catch((error) => {
        if (error.code === READ_ONLY) throw error;
        throw new SetupError(
            `The database lacks pgvector (${error.message}); install it, then run "create extension vector" as a superuser`,
        );
    });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
}

function cannotSetUp(error: Error): never {
    if (error instanceof SetupError || 'syscall' in error) throw error;
    // Drizzle's own message is the whole statement.
    const { code, message } = (error.cause ?? error) as pg.DatabaseError;
    const advice =
        code === NOT_PERMITTED
            ? "make DATABASE_URL's role the owner of the database and of everything in it"
            : 'check DATABASE_URL and the server';
    throw new SetupError(`Can't set the database up (${message}); ${advice}`);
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
