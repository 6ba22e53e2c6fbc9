export interface ToolCall {
    id: string;
    name: string;
    /** JSON, as text. */
    arguments: string;
}

export interface ModelMessage {
    role: 'system' | 'user' | 'assistant' | 'tool';
    text: string;
    toolCalls?: ToolCall[];
    toolCallId?: string;
}

export interface ToolDefinition {
    name: string;
    description?: string;
    /** A JSON Schema, as text. */
    parameters?: string;
    strict?: boolean;
}

/** Settings that hold no text. */
export interface Sampling {
    maxTokens?: number;
    temperature?: number;
    topP?: number;
    seed?: number;
    frequencyPenalty?: number;
    presencePenalty?: number;
    parallelToolCalls?: boolean;
}

export interface ModelRequest {
    messages: ModelMessage[];
    sampling: Sampling;
    stop?: string[];
    /** Tools and JSON replies are for OpenAI-format models only. */
    tools?: ToolDefinition[];
    toolChoice?: 'auto' | 'none' | 'required' | { name: string };
    jsonReply?: { schema?: string; strict?: boolean };
}

declare const cleared: unique symbol;

/** The only thing that a provider accepts. `requestClear` alone makes one. */
export type ClearedRequest = ModelRequest & { readonly [cleared]: true };
