import type { ChatEvent, Conversation, Finding, Message, Model } from '@gateway/contract';
import { act } from '@testing-library/react-native';
import { blankMessage } from '@/chat/turn';
import { standIn } from './standInGateway';

const uuid = (last: number): string => `0b0e6c1c-52f6-4d53-9c3f-${String(last).padStart(12, '0')}`;
export const IDS = { conversation: uuid(1), prompt: uuid(2), reply: uuid(3), source: uuid(4), file: uuid(5) };

export const MODELS: Model[] = [
    { id: 'swift', provider: 'Acme', displayName: 'Swift', isCustom: false },
    { id: 'sage', provider: 'Acme', displayName: 'Sage', isCustom: false },
    { id: 'claims', provider: 'In-house', displayName: 'Claims', isCustom: true },
];

export const events = {
    stage: (stage: 'scanning' | 'retrieving' | 'generating'): ChatEvent => ({
        event: 'stage',
        data: { stage, messageId: IDS.prompt, replyId: IDS.reply },
    }),
    findings: (text: string, findings: Finding[] = []): ChatEvent => ({
        event: 'findings',
        data: {
            messageId: IDS.prompt,
            text,
            maskedText: text,
            needsConfirmation: findings.some(({ action }) => action === 'warn'),
            findings,
            attachments: [],
        },
    }),
    token: (text: string): ChatEvent => ({ event: 'token', data: { text, restored: [] } }),
    restored: (text: string, placeholder: string): ChatEvent => ({
        event: 'token',
        data: { text, restored: [{ start: 0, end: text.length, placeholder }] },
    }),
    done: (status: 'complete' | 'stopped' | 'pending' = 'complete'): ChatEvent => ({
        event: 'done',
        data: { replyId: IDS.reply, status, modelUsed: status === 'pending' ? null : 'swift' },
    }),
};

export function storedMessage(role: Message['role'], fields: Partial<Message>): Message {
    return { ...blankMessage(role === 'user' ? IDS.prompt : IDS.reply, role), status: 'complete', ...fields };
}

/** One conversation on the stand-in gateway. A test plays events into whichever stream the app opened last. */
export class ScriptedChat {
    /** What the gateway lists. While it is null, the list never arrives, so the screen shows only the stream. */
    messages: Message[] | null = null;
    private stream?: ReadableStreamDefaultController<Uint8Array>;

    constructor() {
        const path = `/conversations/${IDS.conversation}`;
        const conversation: Conversation = {
            id: IDS.conversation,
            title: '',
            maskedTitle: '',
            modelId: null,
            assistantId: null,
            useCompanyData: false,
            updatedAt: new Date().toISOString(),
        };
        const open = (): ReadableStream<Uint8Array> =>
            new ReadableStream({
                start: (controller) => {
                    this.stream = controller;
                },
            });
        standIn.on({
            'GET /models': { items: MODELS },
            'GET /assistants': { items: [] },
            'GET /connections': { items: [] },
            'GET /conversations': { items: [], nextCursor: null },
            'POST /conversations': conversation,
            [`GET ${path}`]: conversation,
            [`PATCH ${path}`]: conversation,
            [`GET ${path}/messages`]: () =>
                this.messages ? { items: this.messages, nextCursor: null } : new Promise(() => undefined),
            'POST /chat': open,
            'POST /chat/retry': open,
            'POST /chat/confirm': ({ body }) => (body.decision === 'send' ? open() : null),
            [`DELETE /chat/${IDS.reply}`]: null,
        });
    }

    async play(...played: ChatEvent[]): Promise<void> {
        const text = played.map(({ event, data }) => `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`).join('');
        await act(async () => this.stream?.enqueue(new TextEncoder().encode(text)));
    }

    async cut(): Promise<void> {
        await act(async () => this.stream?.close());
    }
}
