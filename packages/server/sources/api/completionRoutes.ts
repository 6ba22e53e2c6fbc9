import { randomUUID } from 'node:crypto';
import {
    type CompletionRequest,
    completionModelsSchema,
    completionRequestSchema,
    HEARTBEAT_SECONDS,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { EventStream } from '@/api/eventStream';
import { completionModelsList } from '@/app/chat/completions/completionModels';
import { type CompletionDelta, wholeMessage } from '@/app/chat/completions/completionReply';
import { type CompletionListener, completionRun } from '@/app/chat/completions/completionRun';
import type { Finish } from '@/app/chat/replyGenerate';
import { asGatewayError } from '@/asGatewayError';
import type { Services } from '@/services';

const config = { access: 'apiKey' } as const;
/** Room for the longest request with every character escaped. */
const REQUEST_BODY_BYTES = 16 * 1024 * 1024;

type Run = (listener: CompletionListener) => Promise<Finish>;

export function completionRoutes(api: Api, services: Services): void {
    api.get(
        '/v1/models',
        {
            config,
            schema: { summary: "List your models, in OpenAI's format", response: { 200: completionModelsSchema } },
        },
        ({ actor }) => completionModelsList(services, actor),
    );

    api.post(
        '/v1/chat/completions',
        {
            config,
            bodyLimit: REQUEST_BODY_BYTES,
            schema: { summary: "A governed chat completion, in OpenAI's format", body: completionRequestSchema },
        },
        ({ actor, body, headers }, reply) => {
            const isConfirmed = String(headers['x-confirm-warnings']).toLowerCase() === 'true';
            const run: Run = (listener) => completionRun(services, actor, body, isConfirmed, listener);
            const stream = new EventStream(reply);
            return body.stream ? answerInChunks(services, stream, body, run) : answerWhole(stream.dropped, run);
        },
    );
}

function envelope(object: string): { id: string; object: string; created: number; model: string } {
    return { id: `chatcmpl-${randomUUID()}`, object, created: Math.floor(Date.now() / 1_000), model: '' };
}

function usageOf({ usage }: Finish): object | undefined {
    return (
        usage && {
            prompt_tokens: usage.inputTokens,
            completion_tokens: usage.outputTokens,
            total_tokens: usage.inputTokens + usage.outputTokens,
        }
    );
}

async function answerWhole(dropped: AbortSignal, run: Run): Promise<object> {
    const completion = envelope('chat.completion');
    let deltas: CompletionDelta[] = [];
    const finish = await run({
        dropped,
        begin(modelId) {
            completion.model = modelId;
            deltas = [];
        },
        receive: (delta) => void deltas.push(delta),
        canBeginAgain: () => true,
    });
    return {
        ...completion,
        choices: [{ index: 0, message: wholeMessage(deltas), logprobs: null, finish_reason: finish.reason }],
        usage: usageOf(finish),
    };
}

/** The headers wait for the first text, so that an early failure is still an HTTP error that clients retry. */
async function answerInChunks(
    services: Services,
    stream: EventStream,
    request: CompletionRequest,
    run: Run,
): Promise<void> {
    const chunk = envelope('chat.completion.chunk');
    const keepAlive = setTimeout(() => stream.open(), HEARTBEAT_SECONDS * 1_000);
    let hasSent = false;
    function send(delta: CompletionDelta, reason: string | null): void {
        stream.send({
            ...chunk,
            choices: [{ index: 0, delta: hasSent ? delta : { role: 'assistant', ...delta }, finish_reason: reason }],
        });
        hasSent = true;
    }
    try {
        const finish = await run({
            dropped: stream.dropped,
            begin(modelId) {
                chunk.model = modelId;
            },
            receive(delta, signal) {
                send(delta, null);
                return stream.caughtUp(signal);
            },
            // OpenAI's format has no way to take text back.
            canBeginAgain: () => !hasSent,
        });
        send({}, finish.reason);
        if (request.stream_options?.include_usage && finish.usage)
            stream.send({ ...chunk, choices: [], usage: usageOf(finish) });
        stream.write('data: [DONE]\n\n');
    } catch (error) {
        if (!stream.isOpen) throw error;
        const { code, message } = asGatewayError(error, services.log);
        stream.send({ error: { code, message, type: 'server_error', param: null } });
    } finally {
        clearTimeout(keepAlive);
    }
    stream.end();
}
