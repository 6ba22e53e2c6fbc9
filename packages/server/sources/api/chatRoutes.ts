import {
    chatConfirmSchema,
    chatRequestSchema,
    chatRetrySchema,
    idParamsSchema,
    modelIdSchema,
    modelTestSchema,
} from '@gateway/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '@/api/api';
import { EventStream } from '@/api/eventStream';
import { chatConfirm, chatRetry } from '@/app/chat/chatResume';
import { chatSend } from '@/app/chat/chatSend';
import { modelTest } from '@/app/chat/modelTest';
import type { ChatListener, LastEvent } from '@/app/chat/turnRun';
import { turnStop } from '@/app/chat/turnStop';
import { modelFind } from '@/app/models/modelEndpoint';
import type { Services } from '@/services';

const config = { access: 'signedIn' } as const;
/** Room for the longest prompt with every character escaped. */
const PROMPT_BODY_BYTES = 2 * 1024 * 1024;

/** The last event goes out after the conversation is free again, so that the next prompt is never refused. */
async function streamTurn(
    reply: FastifyReply,
    run: (listener: ChatListener) => Promise<LastEvent | undefined>,
): Promise<void> {
    const stream = new EventStream(reply);
    const emit: ChatListener['emit'] = ({ event, data }) => stream.send(data, event);
    const last = await run({ emit, dropped: stream.dropped, caughtUp: (signal) => stream.caughtUp(signal) });
    if (!last) return reply.code(204).send();
    emit(last);
    stream.end();
}

export function chatRoutes(api: Api, services: Services): void {
    api.post(
        '/chat',
        {
            config,
            bodyLimit: PROMPT_BODY_BYTES,
            schema: { summary: 'Send a prompt, and stream the turn as events', body: chatRequestSchema },
        },
        ({ actor, body }, reply) => streamTurn(reply, (listener) => chatSend(services, actor, body, listener)),
    );

    api.post(
        '/chat/confirm',
        { config, schema: { summary: 'Answer a warning: send anyway, or edit', body: chatConfirmSchema } },
        ({ actor, body }, reply) => streamTurn(reply, (listener) => chatConfirm(services, actor, body, listener)),
    );

    api.post(
        '/chat/retry',
        { config, schema: { summary: 'Answer the last prompt again', body: chatRetrySchema } },
        ({ actor, body }, reply) => streamTurn(reply, (listener) => chatRetry(services, actor, body, listener)),
    );

    api.delete(
        '/chat/:id',
        { config, schema: { summary: 'Stop a reply', params: idParamsSchema } },
        async ({ actor, params }, reply) => {
            await turnStop(services, actor, params.id);
            return reply.code(204).send();
        },
    );

    api.post(
        '/models/:id/test',
        {
            config: { access: 'admin' },
            schema: {
                summary: 'Ask a model a fixed question',
                params: z.object({ id: modelIdSchema }),
                response: { 200: modelTestSchema },
            },
        },
        async ({ actor, params }) => modelTest(services, actor, await modelFind(services, params.id)),
    );
}
