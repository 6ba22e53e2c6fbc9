import { randomUUID } from 'node:crypto';
import type { Connection, ConnectionCreate } from '@gateway/contract';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { groupsRequire } from '@/app/identity/groups';
import { connectionGet } from '@/app/knowledge/connectionsList';
import { syncsQueue } from '@/app/knowledge/sync/syncJobs';
import { SourceError } from '@/connectors/connector';
import { checkSettings, groupMapOf } from '@/connectors/openConnector';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { connections } from '@/storage/schema';

export function connectionRow(
    { cipher, tenant }: Services,
    id: string,
    input: ConnectionCreate,
): typeof connections.$inferInsert {
    const { type, name } = input;
    return { id, tenantId: tenant.id, type, name, settings: cipher.seal(input, `connections.settings:${id}`) };
}

/** Refuses the mistakes that show without calling the source. */
export async function connectionCheck(services: Services, input: ConnectionCreate): Promise<void> {
    const mapped = Object.values(groupMapOf(input)).flat();
    if (mapped.length === 0) throw badInput('Map at least one of its folders or groups to a group of yours');
    await groupsRequire(services, [...new Set(mapped)]);
    await checkSettings(input, services.settings).catch((error) => {
        throw error instanceof SourceError ? badInput(error.message) : error;
    });
}

/** Adds a connection and starts its first sync. It is open to no group until it is granted. */
export async function connectionCreate(services: Services, actor: Actor, input: ConnectionCreate): Promise<Connection> {
    await connectionCheck(services, input);
    const id = randomUUID();
    await auditChange(services, actor, { type: 'connection_change', detail: `Added ${input.name}` }, async (tx) => {
        await tx.insert(connections).values(connectionRow(services, id, input));
    });
    await syncsQueue(services);
    return connectionGet(services, actor, id);
}
