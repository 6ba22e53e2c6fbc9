import { eq, type SQL, sql } from 'drizzle-orm';
import type { Turn } from '@/app/chat/turnRun';
import type { TurnChoices } from '@/app/chat/turnSetup';
import { titleFields } from '@/app/conversations/conversationTitle';
import { bodyOf, type OpenMessage } from '@/app/messages/openMessage';
import type { Screening } from '@/app/policy/screening';
import type { Services } from '@/services';
import { conversations } from '@/storage/schema';

/** Records a prompt's activity, choices and placeholder numbers, and titles the conversation if nothing has yet. */
export function conversationWrite(
    services: Services,
    turn: Turn,
    choices: TurnChoices,
    prompt: OpenMessage,
    screening: Screening,
): SQL {
    return services.db
        .update(conversations)
        .set({
            ...choices,
            ...titleFrom(services, turn, prompt),
            counters: screening.book.counters,
            updatedAt: new Date(),
        })
        .where(eq(conversations.id, turn.conversationId))
        .getSQL();
}

/** A pending prompt may yet be withdrawn, and a blocked one's title lasts only until the next prompt. */
function titleFrom(services: Services, turn: Turn, prompt: OpenMessage): Record<string, SQL> {
    if (turn.isTitled || prompt.status === 'pending') return {};
    const source = prompt.parts.find(({ text }) => text.trim() !== '') ?? bodyOf(prompt);
    const fields = {
        ...titleFields(services, turn.conversationId, source, prompt.createdAt),
        isTitled: prompt.status !== 'blocked',
    };
    // A rename may have come in since the turn began.
    return Object.fromEntries(
        Object.entries(fields).map(([name, value]) => {
            const column = conversations[name as keyof typeof fields];
            return [name, sql`case when is_titled then ${column} else ${sql.param(value, column)} end`];
        }),
    );
}
