import { JsonRestorer, type Restorable, Restorer } from '@gateway/guard';
import type { Delta } from '@/app/chat/replyGenerate';

interface ToolCallDelta {
    index: number;
    id?: string;
    type?: 'function';
    function: { name?: string; arguments: string };
}

/** The `delta` of one of OpenAI's chunks. */
export interface CompletionDelta {
    content?: string;
    tool_calls?: ToolCallDelta[];
}

/** Restores one model call's text and tool arguments as OpenAI's deltas. */
export class CompletionReply {
    private readonly content: Restorer | JsonRestorer;
    private readonly toolArguments = new Map<number, JsonRestorer>();

    constructor(
        private readonly restorable: Restorable,
        /** From the name that the model knows a tool by to the client's. */
        private readonly toolNames: Map<string, string>,
        isJson: boolean,
    ) {
        this.content = isJson ? new JsonRestorer(restorable) : new Restorer(restorable);
    }

    push(deltas: Delta[]): CompletionDelta | undefined {
        const content = this.content.push(
            deltas.map((delta) => (delta.type === 'text' ? delta.text : '')).join(''),
        ).text;
        const calls = new Map<number, ToolCallDelta>();
        for (const { index, id, name, arguments: json } of deltas.filter((delta) => delta.type === 'toolCall')) {
            const call = calls.get(index) ?? { index, function: { arguments: '' } };
            const restorer = this.toolArguments.get(index) ?? new JsonRestorer(this.restorable);
            if (!this.toolArguments.has(index))
                Object.assign(call, { id: id ?? `call_${crypto.randomUUID()}`, type: 'function' });
            if (name) call.function.name = this.toolNames.get(name) ?? name;
            call.function.arguments += restorer.push(json).text;
            this.toolArguments.set(index, restorer);
            calls.set(index, call);
        }
        return asDelta(content, [...calls.values()]);
    }

    end(): CompletionDelta | undefined {
        const calls = [...this.toolArguments].map(([index, restorer]) => ({
            index,
            function: { arguments: restorer.end().text },
        }));
        return asDelta(
            this.content.end().text,
            calls.filter((call) => call.function.arguments),
        );
    }
}

function asDelta(content: string, calls: ToolCallDelta[]): CompletionDelta | undefined {
    if (!content && calls.length === 0) return undefined;
    return { content: content || undefined, tool_calls: calls.length > 0 ? calls : undefined };
}

/** The `message` of a reply that isn't streamed. */
export function wholeMessage(deltas: readonly CompletionDelta[]): object {
    const calls = new Map<number, Omit<ToolCallDelta, 'index'>>();
    for (const { index, ...piece } of deltas.flatMap((delta) => delta.tool_calls ?? [])) {
        const call = calls.get(index);
        if (!call) calls.set(index, piece);
        else
            call.function = {
                name: call.function.name ?? piece.function.name,
                arguments: call.function.arguments + piece.function.arguments,
            };
    }
    const content = deltas.map((delta) => delta.content ?? '').join('');
    return {
        role: 'assistant',
        content: content || (calls.size > 0 ? null : ''),
        refusal: null,
        tool_calls: calls.size > 0 ? [...calls.values()] : undefined,
    };
}
