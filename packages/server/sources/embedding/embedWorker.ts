import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { serveParent } from '@/documents/serveParent';
import { isIntact, MODEL_FILES, type ModelFile } from '@/embedding/modelFiles';

export interface EmbedRequest {
    folder: string;
    texts: string[];
}
export type EmbedReply = { vectors: Float32Array[] } | { fault: string };

interface Model {
    tokenizer: Tokenizer;
    session: InferenceSession;
}

/** What the model was trained to read. */
const MAX_TOKENS = 256;

class BadModelFile extends Error {}

async function load(folder: string): Promise<Model> {
    const read = async (file: ModelFile): Promise<Buffer> => {
        const content = await readFile(join(folder, file.path)).catch(() => undefined);
        if (content && isIntact(file, content)) return content;
        throw new BadModelFile(`its model's file ${file.path} is ${content ? 'damaged' : 'missing'}. Tell an admin.`);
    };
    const json = async (file: ModelFile): Promise<object> => JSON.parse((await read(file)).toString());
    return {
        tokenizer: new Tokenizer(await json(MODEL_FILES.tokenizer), await json(MODEL_FILES.tokenizerConfig)),
        session: await InferenceSession.create(await read(MODEL_FILES.weights), { intraOpNumThreads: 1 }),
    };
}

/** The mean of the tokens' vectors, at unit length. One text a run: padding costs time, and shifts quantised results. */
async function embed({ tokenizer, session }: Model, text: string): Promise<Float32Array> {
    const { ids } = tokenizer.encode(text);
    ids.splice(MAX_TOKENS - 1, Math.max(0, ids.length - MAX_TOKENS));
    const tensor = (value: (id: number) => bigint): Tensor =>
        new Tensor('int64', BigInt64Array.from(ids, value), [1, ids.length]);
    const outputs = await session.run({
        input_ids: tensor(BigInt),
        attention_mask: tensor(() => 1n),
        token_type_ids: tensor(() => 0n),
    });
    const states = (outputs.last_hidden_state as Tensor).data as Float32Array;
    const sum = new Float32Array(states.length / ids.length);
    states.forEach((value, at) => {
        (sum[at % sum.length] as number) += value;
    });
    const length = Math.hypot(...sum);
    return sum.map((value) => value / length);
}

let model: Model | undefined;

serveParent(async ({ folder, texts }: EmbedRequest): Promise<EmbedReply> => {
    try {
        model ??= await load(folder);
    } catch (error) {
        return { fault: error instanceof BadModelFile ? error.message : "its model can't be loaded. Tell an admin." };
    }
    const vectors: Float32Array[] = [];
    for (const text of texts) vectors.push(await embed(model, text));
    return { vectors };
});
