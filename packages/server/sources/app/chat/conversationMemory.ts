import { literalPlaceholders, type Policy } from '@gateway/guard';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { messageOutgoing, NO_TEXT } from '@/app/chat/promptWording';
import { replyRescan } from '@/app/chat/replyScan';
import type { Turn } from '@/app/chat/turnRun';
import { messagesOpen } from '@/app/messages/messagesOpen';
import type { OpenMessage } from '@/app/messages/openMessage';
import type { Outgoing } from '@/app/policy/outgoing';
import { Screening } from '@/app/policy/screening';
import { screeningLoad } from '@/app/vault/lessons';
import { expiryOf, type VaultValue, vaultRead, vaultValuesOf } from '@/app/vault/vault';
import { perInstance, type Services } from '@/services';
import { messages } from '@/storage/schema';

export interface HistoryItem {
    role: OpenMessage['role'];
    text: Outgoing;
}

/** A conversation's sent prompts and replies, decrypted, with what was found in them. */
export class ConversationMemory {
    /** Values that a newer policy found in earlier messages, which the vault doesn't have yet. */
    readonly unsavedValues: VaultValue[] = [];
    /** When its first original expires, after which it must be read again. */
    staleAt = Infinity;
    /** Roughly its bytes. */
    size = 20_000;
    private readonly messages: OpenMessage[] = [];
    private readonly confirmed = new Set<string | null>();
    private cleared: { policy: Policy; items: HistoryItem[] } | undefined;

    constructor(readonly screening: Screening) {}

    add(message: OpenMessage): void {
        this.messages.push(message);
        this.noteExpiry(expiryOf(message.createdAt));
        for (const part of message.parts) {
            this.size += 1_000 + 4 * part.text.length + 1_000 * part.marks.length;
            this.screening.book.reserve(literalPlaceholders(part));
            for (const mark of part.marks) if (mark.confirmed) this.confirmed.add(mark.placeholder);
        }
    }

    noteExpiry(expiresAt: Date): void {
        if (expiresAt.getTime() > Date.now()) this.staleAt = Math.min(this.staleAt, expiresAt.getTime());
    }

    /** The history under `policy`, from stored findings and current terms. Each message is cleared once per policy. */
    history(policy: Policy): readonly HistoryItem[] {
        if (this.cleared?.policy !== policy) this.cleared = { policy, items: [] };
        const { items } = this.cleared;
        for (const message of this.messages.slice(items.length))
            items.push({ role: message.role, text: this.clear(message, policy) });
        return items;
    }

    private clear(message: OpenMessage, policy: Policy): Outgoing {
        if (message.parts.every(({ text }) => text.trim() === '')) return NO_TEXT;
        const saved = new Set(message.parts.flatMap(({ marks }) => marks.map(({ placeholder }) => placeholder)));
        const parts = message.parts.map((part) => this.screening.book.assign(this.screening.rejudge(part, policy)));
        for (const value of vaultValuesOf(parts, message.createdAt)) {
            if (!saved.has(value.placeholder)) this.unsavedValues.push(value);
        }
        // A reply may repeat what the user chose to send.
        if (message.role === 'assistant')
            for (const mark of parts[0]?.marks ?? []) mark.confirmed = this.confirmed.has(mark.placeholder);
        return messageOutgoing({ ...message, parts }, policy);
    }
}

/** Saves decrypting and clearing a long history on every turn. The revision says whether a copy is current. */
const kept = perInstance(
    () =>
        new LRUCache<string, { revision: number; memory: ConversationMemory }>({
            maxSize: 48_000_000,
            sizeCalculation: ({ memory }) => memory.size,
            ttl: 15 * 60_000,
            ttlAutopurge: true,
        }),
);

/** For after a turn that stored all that it added. */
export function memoryKeep(services: Services, { conversationId, revision }: Turn, memory: ConversationMemory): void {
    kept(services).set(conversationId, { revision, memory });
}

export function memoryForget(services: Services, conversationId: string): void {
    kept(services).delete(conversationId);
}

/** Everything before the prompt at `position`. A turn changes it, so it isn't kept unless that turn ends well. */
export async function memoryTake(services: Services, turn: Turn, position: number): Promise<ConversationMemory> {
    if (turn.revision === 1) return new ConversationMemory(new Screening());
    const copy = kept(services).get(turn.conversationId);
    memoryForget(services, turn.conversationId);
    const isCurrent =
        copy?.revision === turn.revision - 1 && position === promptPosition(turn) && copy.memory.staleAt > Date.now();
    return isCurrent ? copy.memory : memoryLoad(services, turn, position);
}

export function promptPosition({ revision }: Turn): number {
    return 2 * revision;
}

async function memoryLoad(services: Services, turn: Turn, position: number): Promise<ConversationMemory> {
    const isHistory = inArray(messages.status, ['complete', 'stopped', 'failed']);
    const [rows, vault] = await Promise.all([
        services.db
            .select()
            .from(messages)
            .where(and(eq(messages.conversationId, turn.conversationId), lt(messages.position, position), isHistory))
            .orderBy(messages.position),
        vaultRead(services, turn.conversationId),
    ]);
    const memory = new ConversationMemory(await screeningLoad(services, turn.conversationId, vault, turn.counters));
    for (const { expiresAt } of vault.values()) memory.noteExpiry(expiresAt);
    for (const message of await messagesOpen(services, rows, { withContent: true, vault })) {
        memory.add(message.scanned ? message : await replyRescan(services, turn, memory.screening, message));
    }
    return memory;
}
