import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { ApiKey, ApiKeyCreated } from '@gateway/contract';
import { and, desc, eq } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { badInput, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { apiKeys } from '@/storage/schema';

const KEYS_PER_USER = 100;

/** A key is 256 random bits, so a fast hash is enough. */
export function apiKeyHash(key: string): Buffer {
    return hash('sha256', key, 'buffer');
}

export async function apiKeyCreate(services: Services, actor: Actor, name: string): Promise<ApiKeyCreated> {
    if ((await services.db.$count(apiKeys, eq(apiKeys.userId, actor.id))) >= KEYS_PER_USER) {
        throw badInput(`You can have ${KEYS_PER_USER} API keys; revoke one first`);
    }
    const key = `aigw_${randomBytes(32).toString('hex')}`;
    const shown = { id: randomUUID(), hint: `aigw_…${key.slice(-4)}`, createdAt: new Date() };
    await auditChange(services, actor, { type: 'key_change', detail: `Created the API key ${shown.hint}` }, (tx) =>
        tx.insert(apiKeys).values({
            ...shown,
            userId: actor.id,
            name: services.cipher.seal(name, `apiKeys.name:${shown.id}`),
            hash: apiKeyHash(key),
        }),
    );
    return { ...shown, name, key, createdAt: shown.createdAt.toISOString() };
}

export async function apiKeysList({ db, cipher }: Services, actor: Actor): Promise<ApiKey[]> {
    const rows = await db.select().from(apiKeys).where(eq(apiKeys.userId, actor.id)).orderBy(desc(apiKeys.createdAt));
    return rows.map(({ id, name, hint, createdAt }) => ({
        id,
        name: cipher.open(name, `apiKeys.name:${id}`),
        hint,
        createdAt: createdAt.toISOString(),
    }));
}

export async function apiKeyRevoke(services: Services, actor: Actor, id: string): Promise<void> {
    const ownKey = and(eq(apiKeys.id, id), eq(apiKeys.userId, actor.id));
    const [key] = await services.db.select({ hint: apiKeys.hint }).from(apiKeys).where(ownKey);
    if (!key) throw notFound('API key');
    await auditChange(services, actor, { type: 'key_change', detail: `Revoked the API key ${key.hint}` }, (tx) =>
        tx.delete(apiKeys).where(ownKey),
    );
}
