import type { ErrorDetail } from '@gateway/contract';
import { gateway } from '@/gateway/client';
import { GatewayError } from '@/gateway/errors';
import { openStream } from '@/gateway/openStream';
import { checkConnectivity, useConnectivityStore } from '@/state/connectivityStore';
import { useSessionStore } from '@/state/sessionStore';
import { strings } from '@/strings';
import { getChat, updateChat } from './chatStore';
import { readChatEvents, unlessDropped } from './readChatEvents';
import { applyEvent, endTurn, type Turn } from './turn';

export interface TurnRequest {
    path: '/chat' | '/chat/retry' | '/chat/confirm';
    body: unknown;
}

export interface EndedTurn {
    turn: Turn;
    /** The HTTP status, if the gateway refused before streaming. */
    refusedWith?: number;
}

const DROPPED: ErrorDetail = { code: 'dropped', message: strings.chat.reply.dropped };

const streams = new Map<string, AbortController>();

/** Shows a turn as its events arrive, and resolves with how it ended. Only the gateway can call it complete. */
export async function streamTurn(conversationId: string, first: Turn, request: TurnRequest): Promise<EndedTurn> {
    const controller = new AbortController();
    const { signal } = controller;
    let turn = first;
    const isStopping = (): boolean => getChat(conversationId).turn?.phase === 'stopping';

    streams.set(conversationId, controller);
    updateChat(conversationId, { turn, endedAt: undefined, problem: undefined, review: undefined });
    try {
        const body = await unlessDropped(openStream(request.path, request.body, signal), signal);
        for await (const events of readChatEvents(body, signal)) {
            turn = events.reduce(applyEvent, isStopping() ? { ...turn, phase: 'stopping' } : turn);
            if (turn.phase !== 'ended') updateChat(conversationId, { turn });
        }
        return { turn };
    } catch (error) {
        if (isStopping()) return { turn: endTurn(turn, 'stopped') };
        if (error instanceof GatewayError) {
            const detail = { code: error.code, message: error.message };
            return { turn: endTurn(turn, 'failed', detail), refusedWith: error.status };
        }
        if (!signal.aborted) void checkConnectivity();
        return { turn: endTurn(turn, 'failed', DROPPED) };
    } finally {
        streams.delete(conversationId);
        if (turn.phase !== 'ended') controller.abort();
    }
}

/** Asks the gateway to stop, which ends the stream. If it can't be asked, hanging up has the same effect. */
export async function stopTurn(conversationId: string): Promise<void> {
    const { turn } = getChat(conversationId);
    const stream = streams.get(conversationId);
    if (turn?.phase !== 'running') return;
    updateChat(conversationId, { turn: { ...turn, phase: 'stopping' } });
    if (turn.hasStarted) await gateway.delete(`/chat/${turn.reply.id}`).catch(() => stream?.abort());
    else stream?.abort();
}

function hangUp(): void {
    for (const stream of streams.values()) stream.abort();
}

useConnectivityStore.subscribe(({ isOnline }) => isOnline || hangUp());
useSessionStore.subscribe(({ session }) => session || hangUp());
