import type { ErrorDetail } from '@gateway/contract';
import { create } from 'zustand';
import { useSessionStore } from '@/state/sessionStore';
import type { Turn, Warning } from './turn';

export type Attachment = { key: string; name: string } & (
    | { status: 'uploading' | 'indexing'; fraction: number }
    | { status: 'ready'; fileId: string; warning?: string }
    | { status: 'failed'; error: string }
);

/** What left the composer, kept so that it can go back. */
export interface Outgoing {
    text: string;
    attachments: Attachment[];
}

export interface ChatState {
    turn?: Turn;
    /** When the turn ended: messages read after that replace it. */
    endedAt?: number;
    attachments: Attachment[];
    /** The warning that awaits a decision. `outgoing` is missing after a restart. */
    review?: { warning: Warning; outgoing?: Outgoing };
    /** Why the last attempt changed nothing. */
    problem?: ErrorDetail & { canResend: boolean };
    needsModel?: boolean;
}

const IDLE: ChatState = { attachments: [] };

// By conversation, and outside the screen, so that a reply keeps streaming while another page is open.
const useChatStore = create<Record<string, ChatState>>(() => ({}));

export function useChatState<Value>(chatId: string, select: (state: ChatState) => Value): Value {
    return useChatStore((chats) => select(chats[chatId] ?? IDLE));
}

export function getChat(chatId: string): ChatState {
    return useChatStore.getState()[chatId] ?? IDLE;
}

export function updateChat(chatId: string, changes: Partial<ChatState>): void {
    if (useSessionStore.getState().session) useChatStore.setState({ [chatId]: { ...getChat(chatId), ...changes } });
}

// The state holds restored values, so none of it may outlive the session.
useSessionStore.subscribe(({ session }) => {
    if (!session) useChatStore.setState({}, true);
});
