import type { Assistant, AssistantInput } from '@gateway/contract';
import { and, inArray } from 'drizzle-orm';
import { filesDescribe, ownFiles } from '@/app/files/fileRows';
import type { Actor } from '@/app/identity/actor';
import { groupsRequire } from '@/app/identity/groups';
import { isSearchableConnection } from '@/app/knowledge/readRights';
import { modelChosen } from '@/app/models/modelChosen';
import { modelsAllowed } from '@/app/models/modelsAllowed';
import { badInput, forbidden, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { connections } from '@/storage/schema';

/**
 * The input as it is stored, once the actor's right to all that it adds is checked. What the assistant had before
 * may stay, since every turn checks the asker's own right to its model and connections.
 */
export async function assistantCheck(
    services: Services,
    actor: Actor,
    input: AssistantInput,
    before?: Assistant,
): Promise<AssistantInput> {
    const isShared = input.visibility === 'shared';
    const checked = {
        ...input,
        fileIds: distinct(input.fileIds),
        connectionIds: distinct(input.connectionIds),
        sharedGroupIds: isShared ? distinct(input.sharedGroupIds) : [],
    };
    if (isShared) {
        if (actor.role !== 'admin') throw forbidden('Only admins can share an assistant');
        if (checked.sharedGroupIds.length === 0) throw badInput('sharedGroupIds: choose at least one group');
        await groupsRequire(services, checked.sharedGroupIds);
    }
    if (input.modelId !== null && input.modelId !== before?.modelId) {
        modelChosen(await modelsAllowed(services, actor), input.modelId);
    }

    const files = await filesDescribe(services, ownFiles(actor, checked.fileIds));
    if (files.length < checked.fileIds.length) throw notFound('File');
    const failed = files.find(({ id, status }) => status === 'failed' && !before?.fileIds.includes(id));
    if (failed) throw badInput(`One of the files couldn't be read. ${failed.error}`);

    const added = checked.connectionIds.filter((id) => !before?.connectionIds.includes(id));
    // An admin may build an assistant for other groups, on connections that only those can search.
    const mayUse = actor.role === 'admin' ? undefined : isSearchableConnection(actor);
    if ((await services.db.$count(connections, and(inArray(connections.id, added), mayUse))) < added.length) {
        throw notFound('Connection');
    }
    return checked;
}

function distinct(ids: readonly string[]): string[] {
    return [...new Set(ids.map((id) => id.toLowerCase()))];
}
