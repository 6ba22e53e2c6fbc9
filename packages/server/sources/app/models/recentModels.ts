import { LIMITS } from '@gateway/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import { users } from '@/storage/schema';

/** An update for `writeTogether` that puts the model first among the actor's recent choices. */
export function recentModelWrite(actor: Actor, modelId: string): SQL | undefined {
    if (actor.recentModelIds[0] === modelId) return undefined;
    const reordered = sql`array_prepend(${modelId}::text, array_remove(recent_model_ids, ${modelId}::text))`;
    return sql`update ${users} set recent_model_ids = (${reordered})[1:${LIMITS.recentModels}::int] where id = ${actor.id}`;
}
