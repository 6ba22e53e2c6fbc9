import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A new, empty database on the server that `serverUrl` names. */
export async function createTestDatabase(serverUrl: string): Promise<string> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`).finally(() => client.end());
    return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}
