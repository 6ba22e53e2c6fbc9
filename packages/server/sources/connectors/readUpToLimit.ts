import { LIMITS } from '@gateway/contract';

/** Stops just past the size limit, whatever size the source claimed. Extraction then refuses the result. */
export async function readUpToLimit(stream: AsyncIterable<Uint8Array> | null): Promise<Buffer> {
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of stream ?? []) {
        chunks.push(chunk);
        size += chunk.length;
        if (size > LIMITS.fileBytes) break;
    }
    return Buffer.concat(chunks);
}
