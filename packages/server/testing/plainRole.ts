import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function runSql(url: string, statements: string): Promise<void> {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statements).finally(() => client.end());
}

/** Installs pgvector in a superuser's database, and gives its address for a new role that is no superuser. */
export async function asPlainRole(superuserUrl: string, { isOwner = true } = {}): Promise<string> {
    const role = `role_${randomUUID().replaceAll('-', '')}`;
    const url = Object.assign(new URL(superuserUrl), { username: role, password: randomUUID() });
    await runSql(superuserUrl, `create role ${role} login password '${url.password}'; create extension vector`);
    if (isOwner) await runSql(superuserUrl, `alter database ${url.pathname.slice(1)} owner to ${role}`);
    return url.href;
}
