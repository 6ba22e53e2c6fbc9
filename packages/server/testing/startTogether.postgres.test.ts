import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { spawnGateway } from './gatewayProcess';
import { createTestDatabase } from './testDatabase';

// Holds each new job queue half made, as a busy server might, so that instances meet there if they can.
const SLOW_QUEUES = `
    create function dawdle() returns event_trigger language plpgsql as $$
    begin
        if current_query() ilike 'select %create_queue(%' then perform pg_sleep(0.4); end if;
    end $$;
    create event trigger dawdle on ddl_command_end when tag in ('CREATE TABLE') execute function dawdle();`;

test('instances that start together on an empty database all come up, and set it up once', async () => {
    const url = await createTestDatabase(process.env.TEST_DATABASE_URL);
    const database = new pg.Client(url);
    await database.connect();
    onTestFinished(() => database.end());
    await database.query(SLOW_QUEUES);

    const environment = { DATABASE_URL: url, GATEWAY_MASTER_KEY: randomBytes(32).toString('base64') };
    const starts = await Promise.allSettled([1, 2, 3].map(() => spawnGateway(environment)));
    await Promise.all(starts.map(({ value }) => value?.end('SIGKILL')));

    expect(starts.map(({ reason }) => reason?.message.slice(0, 80))).toEqual([undefined, undefined, undefined]);
    const { rows } = await database.query(`
        select (select count(*) from tenants)::int as tenants,
               (select count(*) from models)::int as models,
               (select count(*) from connections)::int as connections`);
    expect(rows).toEqual([{ tenants: 1, models: 3, connections: 1 }]);
}, 120_000);
