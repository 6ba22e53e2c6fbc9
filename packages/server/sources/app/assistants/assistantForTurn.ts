import { and, eq, sql } from 'drizzle-orm';
import { isInAudience } from '@/app/assistants/assistantAudience';
import type { Actor } from '@/app/identity/actor';
import { notFound } from '@/gatewayError';
import { perInstance, type Services } from '@/services';
import { assistants } from '@/storage/schema';

export interface TurnAssistant {
    id: string;
    instructions: string;
    modelId: string | null;
    fileIds: string[];
    connectionIds: string[];
}

const usableAssistant = perInstance(({ db }) => {
    const { id, instructions, modelId, fileIds, connectionIds } = assistants;
    return db
        .select({ id, instructions, modelId, fileIds, connectionIds })
        .from(assistants)
        .where(and(eq(id, sql.placeholder('id')), isInAudience(sql.placeholder('userId'), sql.placeholder('groupIds'))))
        .prepare('assistant_for_turn');
});

export async function assistantForTurn(services: Services, actor: Actor, id: string): Promise<TurnAssistant> {
    const [row] = await usableAssistant(services).execute({ id, userId: actor.id, groupIds: actor.groupIds });
    if (!row) throw notFound('Assistant');
    return { ...row, instructions: services.cipher.open(row.instructions, `assistants.instructions:${row.id}`) };
}
