import type { ChatEvent, ChatEventData, ErrorDetail, Message, Stage } from '@gateway/contract';
import { appendRestored } from '@/markdown/document';
import { strings } from '@/strings';

export type Warning = ChatEventData<'findings'>;

/** A prompt and its reply, as this device has seen them so far. */
export interface Turn {
    prompt: Message;
    reply: Message;
    /** False until this stream has said that the gateway holds the prompt. */
    isStored: boolean;
    /** False until the gateway has named the reply, which Stop needs. */
    hasStarted: boolean;
    stage: Stage;
    phase: 'running' | 'stopping' | 'ended';
    warning: Warning | null;
}

export function blankMessage(id: string, role: Message['role']): Message {
    return {
        id,
        role,
        text: '',
        maskedText: '',
        status: 'scanning',
        findings: [],
        restored: [],
        attachments: [],
        sources: [],
        notices: [],
        error: null,
        modelUsed: null,
        createdAt: new Date().toISOString(),
    };
}

export function beginTurn(prompt: Message): Turn {
    return {
        prompt: { ...prompt, status: 'scanning' },
        reply: blankMessage(`${prompt.id}:reply`, 'assistant'),
        isStored: false,
        hasStarted: false,
        stage: 'scanning',
        phase: 'running',
        warning: null,
    };
}

export function endTurn(turn: Turn, status: 'complete' | 'stopped' | 'failed', error: ErrorDetail | null = null): Turn {
    return turn.phase === 'ended' ? turn : { ...turn, phase: 'ended', reply: { ...turn.reply, status, error } };
}

export function applyEvent(turn: Turn, { event, data }: ChatEvent): Turn {
    const { prompt, reply } = turn;
    switch (event) {
        case 'stage': {
            // Every `generating` starts the reply afresh: a second one is a retry or another model.
            const status = data.stage === 'generating' ? 'streaming' : data.stage;
            return {
                ...turn,
                stage: data.stage,
                hasStarted: true,
                prompt: prompt.id === data.messageId ? prompt : { ...prompt, id: data.messageId },
                reply: { ...reply, id: data.replyId, status, text: '', restored: [] },
            };
        }
        case 'findings': {
            const { text, maskedText, findings, attachments, needsConfirmation } = data;
            return {
                ...turn,
                isStored: true,
                warning: needsConfirmation ? data : null,
                prompt: { ...prompt, text, maskedText, findings, attachments, status: 'complete' },
            };
        }
        case 'sources':
            return { ...turn, reply: { ...reply, sources: data.sources } };
        case 'notice': {
            const others = reply.notices.filter((notice) => notice.code !== data.code);
            return { ...turn, reply: { ...reply, notices: [...others, data] } };
        }
        case 'token':
            return { ...turn, reply: { ...reply, ...appendRestored(reply, data) } };
        case 'blocked': {
            const error = { code: 'blocked', message: strings.chat.prompt.blocked(data.category) };
            return { ...turn, phase: 'ended', isStored: true, prompt: { ...prompt, status: 'blocked', error } };
        }
        case 'done':
            if (data.status === 'pending') return { ...turn, phase: 'ended', prompt: { ...prompt, status: 'pending' } };
            return endTurn({ ...turn, reply: { ...reply, modelUsed: data.modelUsed } }, data.status);
        case 'error':
            return endTurn(turn, 'failed', data);
    }
}

export function isInProgress(message: Message): boolean {
    return message.status === 'scanning' || message.status === 'retrieving' || message.status === 'streaming';
}

/** The stored messages, with the turn in place of whatever the gateway last said of it. */
export function withTurn(stored: Message[], turn: Turn | undefined): Message[] {
    if (!turn) return stored;
    const position = stored.findIndex((message) => message.id === turn.prompt.id);
    // A newer prompt removes one that was awaiting confirmation.
    const earlier = position < 0 ? stored.filter((message) => message.status !== 'pending') : stored.slice(0, position);
    const hasNoReply = turn.prompt.status === 'pending' || turn.prompt.status === 'blocked';
    return hasNoReply ? [...earlier, turn.prompt] : [...earlier, turn.prompt, turn.reply];
}
