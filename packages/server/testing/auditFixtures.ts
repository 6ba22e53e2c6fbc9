import { eq } from 'drizzle-orm';
import type { Services } from '@/services';
import type { Database } from '@/storage/database';
import { auditBacklog, auditEvents, users } from '@/storage/schema';

type Event = Partial<typeof auditEvents.$inferInsert> & { userId: string };

/** Writes audit events as a turn does, but at any time and inside any transaction. They are prompts unless they say. */
export function writeEvents({ db, tenant }: Services, events: Event[], on: Database = db): Promise<void> {
    return on.transaction(async (tx) => {
        for (const event of events) {
            const [user] = await tx.select().from(users).where(eq(users.id, event.userId));
            const written = await tx
                .insert(auditEvents)
                .values({
                    tenantId: tenant.id,
                    type: 'prompt',
                    groupIds: user?.groupIds,
                    countsForAlerts: true,
                    ...event,
                })
                .returning({ seq: auditEvents.seq });
            await tx.insert(auditBacklog).values(written);
        }
    });
}
