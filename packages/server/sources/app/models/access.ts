import type { Access, AccessUpdate } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { groupsRequire } from '@/app/identity/groups';
import { grantWords } from '@/app/models/grantWords';
import { modelDetail } from '@/app/models/modelDetail';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { connections, models } from '@/storage/schema';

export async function accessGet({ db }: Services): Promise<Access> {
    return {
        models: (await db.select().from(models).orderBy(models.provider, models.displayName, models.id)).map(
            modelDetail,
        ),
        connections: await db
            .select({ id: connections.id, name: connections.name, allowedGroupIds: connections.allowedGroupIds })
            .from(connections)
            .orderBy(connections.name, connections.id),
    };
}

/** Replaces the groups of the models and connections named: all of them, or none. */
export async function accessUpdate(services: Services, actor: Actor, update: AccessUpdate): Promise<Access> {
    const before = await accessGet(services);
    const modelNames = new Map(before.models.map(({ id, displayName }) => [id, displayName]));
    const connectionNames = new Map(before.connections.map(({ id, name }) => [id, name]));
    const kinds = [
        { kind: 'Model', table: models, names: modelNames, wanted: update.models },
        { kind: 'Connection', table: connections, names: connectionNames, wanted: update.connections },
    ];

    const grants: { table: typeof models | typeof connections; id: string; groupIds: string[]; words: string }[] = [];
    for (const { kind, table, names, wanted = {} } of kinds) {
        // In a fixed order, so that two admins' updates can't deadlock.
        for (const id of Object.keys(wanted).sort()) {
            if (!names.has(id)) throw notFound(`${kind} ${id}`);
            const groups = await groupsRequire(services, wanted[id] ?? []);
            const words = `${names.get(id)} is ${grantWords(groups)}`;
            grants.push({ table, id, groupIds: groups.map((group) => group.id), words });
        }
    }
    if (grants.length === 0) return before;

    const detail = grants.map(({ words }) => words).join('; ');
    await auditChange(services, actor, { type: 'access_change', detail }, async (tx) => {
        for (const { table, id, groupIds } of grants) {
            await tx.update(table).set({ allowedGroupIds: groupIds }).where(eq(table.id, id));
        }
    });
    return accessGet(services);
}
