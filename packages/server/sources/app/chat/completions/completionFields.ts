import { type CompletionMessage, type CompletionRequest, LIMITS } from '@gateway/contract';
import { jsonView, plainView, type TextView } from '@gateway/guard';
import { schemaView } from '@/app/chat/completions/schemaView';
import { Outgoing } from '@/app/policy/outgoing';
import type { DraftMessage, DraftRequest } from '@/app/policy/requestClear';
import { badInput, GatewayError } from '@/gatewayError';

/** One text of an API request. */
export interface Field {
    view: TextView;
    /** The role of the message whose content or tool arguments it is, if any. */
    role?: CompletionMessage['role'];
    /** A user or tool message after the last assistant turn. The rest is history. */
    isNew: boolean;
}

/** A request taken apart into the texts to screen, and the way to put it together again from their cleared forms. */
export interface CompletionFields {
    fields: Field[];
    assemble(cleared: readonly Outgoing[]): { draft: DraftRequest; toolNames: Map<string, string> };
}

type Slot = (cleared: readonly Outgoing[]) => Outgoing;

export function completionFields(request: CompletionRequest): CompletionFields {
    const fields: Field[] = [];
    function slot(view: TextView, more: Partial<Field> = {}): Slot {
        if (fields.length === LIMITS.apiRequestTexts)
            throw tooLarge(LIMITS.apiRequestTexts, 'messages, tool calls and other texts');
        const at = fields.push({ view, isNew: false, ...more }) - 1;
        return (cleared) => cleared[at] as Outgoing;
    }
    const optionalSlot = (text: string | null | undefined): Slot | undefined =>
        text ? slot(plainView(text)) : undefined;
    const schemaSlot = (schema: unknown): Slot | undefined => (schema ? slot(schemaView(schema)) : undefined);

    // A tool's name can't hold a placeholder, so one that hides something goes by an alias.
    const names = new Map<string, Slot>();
    function nameSlot(name: string): Slot {
        if (!names.has(name)) {
            const [screened, alias] = [slot(plainView(name)), Outgoing.wording`tool_${names.size + 1}`];
            names.set(name, (cleared) => (screened(cleared).text === name ? screened(cleared) : alias));
        }
        return names.get(name) as Slot;
    }

    // Call ids only pair calls with results, so the client's own are never sent. Some servers insist on nine characters.
    const callIds = new Map<string, Outgoing>();
    function callId(id: string): Outgoing {
        if (!callIds.has(id)) callIds.set(id, Outgoing.wording`call${10_001 + callIds.size}`);
        return callIds.get(id) as Outgoing;
    }

    // Tools come first, so that their placeholders stay the same as a conversation grows.
    const tools = (request.tools ?? []).map(({ function: tool }) => ({
        name: nameSlot(tool.name),
        description: optionalSlot(tool.description),
        parameters: schemaSlot(tool.parameters),
        strict: tool.strict ?? undefined,
    }));
    const lastAssistantTurn = request.messages.findLastIndex(({ role }) => role === 'assistant');
    const messages = request.messages.map((message, at) => {
        const { role, tool_call_id: resultOf } = message;
        const view = (role === 'tool' ? jsonView : plainView)(contentOf(message, at));
        const text = slot(view, { role, isNew: at > lastAssistantTurn && (role === 'user' || role === 'tool') });
        const calls = message.tool_calls?.map((call) => ({
            id: callId(call.id),
            name: nameSlot(call.function.name),
            json: slot(jsonView(call.function.arguments), { role }),
        }));
        return (cleared: readonly Outgoing[]): DraftMessage => ({
            role: role === 'developer' ? 'system' : role,
            text: text(cleared),
            toolCalls: calls?.length
                ? calls.map(({ id, name, json }) => ({ id, name: name(cleared), arguments: json(cleared) }))
                : undefined,
            toolCallId: resultOf ? callId(resultOf) : undefined,
        });
    });
    const { tool_choice: choice, response_format: format } = request;
    const chosenTool = choice && typeof choice === 'object' ? nameSlot(choice.function.name) : undefined;
    const stop = [request.stop ?? []].flat().map((text) => slot(plainView(text)));
    const jsonSchema = format?.type === 'json_schema' ? format.json_schema : undefined;
    const replySchema = schemaSlot(jsonSchema?.schema);
    if (fields.reduce((chars, { view }) => chars + view.text.length, 0) > LIMITS.apiRequestChars)
        throw tooLarge(LIMITS.apiRequestChars, 'characters of text');

    return {
        fields,
        assemble: (cleared) => ({
            toolNames: new Map([...names].map(([name, sent]) => [sent(cleared).text, name])),
            draft: {
                messages: messages.map((message) => message(cleared)),
                sampling: samplingOf(request),
                stop: stop.length > 0 ? stop.map((text) => text(cleared)) : undefined,
                tools: tools.length
                    ? tools.map((tool) => ({
                          ...tool,
                          name: tool.name(cleared),
                          description: tool.description?.(cleared),
                          parameters: tool.parameters?.(cleared),
                      }))
                    : undefined,
                toolChoice:
                    typeof choice === 'string'
                        ? tools.length
                            ? choice
                            : undefined
                        : chosenTool && { name: chosenTool(cleared) },
                jsonReply: wantsJson(request)
                    ? { schema: replySchema?.(cleared), strict: jsonSchema?.strict ?? undefined }
                    : undefined,
            },
        }),
    };
}

export function wantsJson({ response_format: format }: CompletionRequest): boolean {
    return (format?.type ?? 'text') !== 'text';
}

function contentOf({ content }: CompletionMessage, at: number): string {
    if (!Array.isArray(content)) return content ?? '';
    const texts = content.map(({ type, text, refusal }) => {
        if (type === 'text' || type === 'refusal') return text ?? refusal ?? '';
        throw badInput(`messages.${at}.content: only text can be scanned, so images, audio and files are refused`);
    });
    return texts.join('\n');
}

function tooLarge(limit: number, what: string): GatewayError {
    return new GatewayError(413, 'too_large', `The request has more than ${limit.toLocaleString('en')} ${what}`);
}

function samplingOf(request: CompletionRequest): DraftRequest['sampling'] {
    return {
        maxTokens: request.max_completion_tokens ?? request.max_tokens ?? undefined,
        temperature: request.temperature ?? undefined,
        topP: request.top_p ?? undefined,
        seed: request.seed ?? undefined,
        frequencyPenalty: request.frequency_penalty ?? undefined,
        presencePenalty: request.presence_penalty ?? undefined,
        parallelToolCalls: request.tools?.length ? (request.parallel_tool_calls ?? undefined) : undefined,
    };
}
