import { randomUUID } from 'node:crypto';
import type { Assistant, AssistantInput } from '@gateway/contract';
import { eq, type SQL } from 'drizzle-orm';
import { assistantCheck } from '@/app/assistants/assistantCheck';
import { assistantGet } from '@/app/assistants/assistantsList';
import { auditChange } from '@/app/audit/auditWrites';
import { filesDiscardWrite } from '@/app/files/filesDiscard';
import { filesIndexWaiting, filesToIndexWrite } from '@/app/files/filesIndex';
import type { Actor } from '@/app/identity/actor';
import { groupsList } from '@/app/identity/groups';
import { grantWords } from '@/app/models/grantWords';
import { forbidden } from '@/gatewayError';
import type { Services } from '@/services';
import type { Database } from '@/storage/database';
import { assistants, conversations } from '@/storage/schema';
import { writeTogether } from '@/storage/writeTogether';

export async function assistantCreate(services: Services, actor: Actor, input: AssistantInput): Promise<Assistant> {
    const id = randomUUID();
    const after = await assistantCheck(services, actor, input);
    const insert = services.db.insert(assistants).values({ ...sealed(services, id, after), id, ownerId: actor.id });
    await commit(services, actor, { id, after }, [insert.getSQL()]);
    return assistantGet(services, actor, id);
}

export async function assistantUpdate(
    services: Services,
    actor: Actor,
    wantedId: string,
    input: AssistantInput,
): Promise<Assistant> {
    const before = await assistantOwned(services, actor, wantedId);
    const { id } = before;
    const after = await assistantCheck(services, actor, input, before);
    const update = services.db
        .update(assistants)
        .set(sealed(services, id, after))
        .where(eq(assistants.id, id));
    await commit(services, actor, { id, before, after }, [update.getSQL()]);
    return assistantGet(services, actor, id);
}

/** Its conversations go on without it. */
export async function assistantDelete(services: Services, actor: Actor, id: string): Promise<void> {
    const { db } = services;
    const before = await assistantOwned(services, actor, id);
    await commit(services, actor, { id, before }, [
        db.delete(assistants).where(eq(assistants.id, id)).getSQL(),
        db.update(conversations).set({ assistantId: null }).where(eq(conversations.assistantId, id)).getSQL(),
    ]);
}

async function assistantOwned(services: Services, actor: Actor, id: string): Promise<Assistant> {
    const assistant = await assistantGet(services, actor, id);
    if (!assistant.isOwner) throw forbidden('Only its owner can change an assistant');
    return assistant;
}

function sealed(
    { cipher }: Services,
    id: string,
    input: AssistantInput,
): Omit<typeof assistants.$inferInsert, 'ownerId'> {
    return {
        ...input,
        name: cipher.seal(input.name, `assistants.name:${id}`),
        instructions: cipher.seal(input.instructions, `assistants.instructions:${id}`),
    };
}

/** Commits `writes`, deletes the files that were dropped, indexes those that were added, and audits a new audience. */
async function commit(
    services: Services,
    actor: Actor,
    { id, before, after }: { id: string; before?: AssistantInput; after?: AssistantInput },
    writes: SQL[],
): Promise<void> {
    const fileIds = after?.fileIds ?? [];
    const dropped = before?.fileIds.filter((fileId) => !fileIds.includes(fileId)) ?? [];
    const change = async (tx: Database): Promise<void> => {
        await writeTogether(tx, writes);
        await writeTogether(tx, [filesDiscardWrite(dropped), filesToIndexWrite(fileIds)]);
    };
    const audience = after?.sharedGroupIds ?? [];
    if (audience.toSorted().join() === (before?.sharedGroupIds ?? []).toSorted().join()) {
        await services.db.transaction(change);
    } else {
        const detail = `Assistant ${id} is ${grantWords(await groupsList(services, audience))}`;
        await auditChange(services, actor, { type: 'access_change', detail }, change);
    }
    filesIndexWaiting(services);
}
