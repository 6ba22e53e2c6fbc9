import type { Finding, Message } from '@gateway/contract';

export interface TappedToken {
    messageId: string;
    token: string;
    finding: Finding;
}

/** One stable object for every row, so that a token of the newest reply renders no other message. */
export interface MessageActions {
    showToken: (tapped: TappedToken) => void;
    showModelView: (messageId: string) => void;
    openSource: (sourceId: string) => void;
    retry: (prompt: Message) => void;
}

export interface MessageProps {
    message: Message;
    /** The last prompt, given to the last row only. */
    retryable: Message | undefined;
    actions: MessageActions;
}
