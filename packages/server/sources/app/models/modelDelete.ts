import { eq } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { modelFind } from '@/app/models/modelEndpoint';
import type { Services } from '@/services';
import { models } from '@/storage/schema';

/** Conversations keep the id, and their next turn asks for another model. */
export async function modelDelete(services: Services, actor: Actor, id: string): Promise<void> {
    const { displayName } = await modelFind(services, id);
    await auditChange(services, actor, { type: 'model_change', modelId: id, detail: `Removed ${displayName}` }, (tx) =>
        tx.delete(models).where(eq(models.id, id)),
    );
}
