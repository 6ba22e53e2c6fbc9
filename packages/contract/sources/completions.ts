import { z } from 'zod';

// OpenAI's Chat Completions request. Parsing drops every field that isn't named here, so none is forwarded.

const partSchema = z.object({ type: z.string().max(40), text: z.string().optional(), refusal: z.string().optional() });
const contentSchema = z.union([z.string(), z.array(partSchema)], 'Must be a string or a list of parts');
const jsonSchemaSchema = z.record(z.string(), z.unknown());
const functionType = z.literal('function', 'Only function tools are supported');
const toolNameSchema = z.string().min(1).max(200);

function unsupported(message: string): z.ZodType<null | undefined> {
    return z.null(message).optional();
}

const completionMessageSchema = z.object({
    role: z.enum(['system', 'developer', 'user', 'assistant', 'tool']),
    content: contentSchema.nullish(),
    tool_calls: z
        .array(
            z.object({
                id: z.string(),
                type: functionType.optional(),
                function: z.object({ name: toolNameSchema, arguments: z.string() }),
            }),
        )
        .nullish(),
    tool_call_id: z.string().nullish(),
    audio: unsupported("Audio can't be scanned"),
    function_call: unsupported('Use tool_calls'),
});
export type CompletionMessage = z.infer<typeof completionMessageSchema>;

/** `POST /v1/chat/completions` */
export const completionRequestSchema = z.object({
    model: z.string().max(200),
    messages: z.array(completionMessageSchema).min(1).max(10_000),
    stream: z.boolean().nullish(),
    stream_options: z.object({ include_usage: z.boolean().nullish() }).nullish(),
    tools: z
        .array(
            z.object({
                type: functionType,
                function: z.object({
                    name: toolNameSchema,
                    description: z.string().nullish(),
                    parameters: jsonSchemaSchema.nullish(),
                    strict: z.boolean().nullish(),
                }),
            }),
        )
        .max(512)
        .nullish(),
    tool_choice: z
        .union([
            z.enum(['auto', 'none', 'required']),
            z.object({ type: functionType, function: z.object({ name: toolNameSchema }) }),
        ])
        .nullish(),
    parallel_tool_calls: z.boolean().nullish(),
    response_format: z
        .discriminatedUnion('type', [
            z.object({ type: z.enum(['text', 'json_object']) }),
            z.object({
                type: z.literal('json_schema'),
                json_schema: z.object({ schema: jsonSchemaSchema.optional(), strict: z.boolean().nullish() }),
            }),
        ])
        .nullish(),
    stop: z.union([z.string(), z.array(z.string()).max(16)]).nullish(),
    max_tokens: z.number().int().positive().nullish(),
    max_completion_tokens: z.number().int().positive().nullish(),
    temperature: z.number().min(0).max(2).nullish(),
    top_p: z.number().min(0).max(1).nullish(),
    seed: z.number().int().nullish(),
    frequency_penalty: z.number().min(-2).max(2).nullish(),
    presence_penalty: z.number().min(-2).max(2).nullish(),
    n: z.literal(1, 'Only one choice is supported').nullish(),
    audio: unsupported("Audio can't be scanned"),
    functions: unsupported('Use tools'),
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;

/** `GET /v1/models` */
export const completionModelsSchema = z.object({
    object: z.literal('list'),
    data: z.array(z.object({ id: z.string(), object: z.literal('model'), created: z.number(), owned_by: z.string() })),
});
export type CompletionModels = z.infer<typeof completionModelsSchema>;
