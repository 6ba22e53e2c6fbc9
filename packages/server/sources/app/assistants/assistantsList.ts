import type { Assistant } from '@gateway/contract';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { isInAudience } from '@/app/assistants/assistantAudience';
import { filesDescribe } from '@/app/files/fileRows';
import type { Actor } from '@/app/identity/actor';
import { notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { assistants, files } from '@/storage/schema';

/** The actor's own assistants and those shared with their groups, newest first. */
export async function assistantsList(services: Services, actor: Actor, which?: SQL): Promise<Assistant[]> {
    const { db, cipher } = services;
    const rows = await db
        .select()
        .from(assistants)
        .where(and(isInAudience(actor.id, actor.groupIds), which))
        .orderBy(desc(assistants.createdAt), assistants.id);
    const described = await filesDescribe(
        services,
        inArray(
            files.id,
            rows.flatMap((row) => row.fileIds),
        ),
    );
    const fileOf = new Map(described.map((file) => [file.id, file]));
    return rows.map(({ id, ownerId, createdAt: _, ...row }) => ({
        ...row,
        id,
        name: cipher.open(row.name, `assistants.name:${id}`),
        instructions: cipher.open(row.instructions, `assistants.instructions:${id}`),
        isOwner: ownerId === actor.id,
        fileIds: row.fileIds.filter((fileId) => fileOf.has(fileId)),
        files: row.fileIds.flatMap((fileId) => fileOf.get(fileId) ?? []),
    }));
}

export async function assistantGet(services: Services, actor: Actor, id: string): Promise<Assistant> {
    const [assistant] = await assistantsList(services, actor, eq(assistants.id, id));
    if (!assistant) throw notFound('Assistant');
    return assistant;
}
