import { randomUUID } from 'node:crypto';
import { mkdir, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { interceptors, request } from 'undici';
import { isIntact, MODEL_FILES, MODEL_NAME, type ModelFile } from '@/embedding/modelFiles';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import { outbound } from '@/outbound';

export interface ModelFetch {
    hubUrl: string;
    folder: string;
    signal: AbortSignal;
    onProgress(percent: number): void;
}

/** Downloads the files that `folder` lacks. Each appears whole and verified, or not at all. */
export async function modelFetch(options: ModelFetch): Promise<void> {
    for (const file of Object.values(MODEL_FILES)) {
        const path = join(options.folder, file.path);
        if ((await stat(path).catch(() => undefined))?.size === file.bytes) continue;
        try {
            await mkdir(dirname(path), { recursive: true });
            const content = await download(file, options);
            const draft = `${path}.${randomUUID()}`;
            await writeFile(draft, content);
            await rename(draft, path);
        } catch (error) {
            if (error instanceof SearchUnavailable) throw error;
            throw failure(String((error as NodeJS.ErrnoException).code));
        }
    }
}

async function download(file: ModelFile, { hubUrl, signal, onProgress }: ModelFetch): Promise<Buffer> {
    // The hub sends large files from another host. No credential goes with the request, and the result is checked.
    const dispatcher = outbound.compose(interceptors.redirect({ maxRedirections: 5 }));
    const url = `${hubUrl}/${MODEL_NAME}/resolve/main/${file.path}`;
    const { statusCode, body } = await request(url, { dispatcher, signal });
    if (statusCode !== 200) {
        await body.dump();
        throw failure(`HTTP ${statusCode}`);
    }
    const chunks: Buffer[] = [];
    let received = 0;
    let reported = -1;
    for await (const chunk of body) {
        chunks.push(chunk);
        received += chunk.length;
        if (received > file.bytes) break;
        const percent = Math.floor((received / file.bytes) * 5) * 20;
        if (file === MODEL_FILES.weights && percent > reported) onProgress(percent);
        reported = percent;
    }
    const content = Buffer.concat(chunks);
    if (!isIntact(file, content)) throw failure('wrong checksum');
    return content;
}

function failure(cause: string): SearchUnavailable {
    return new SearchUnavailable(
        `its model couldn't be downloaded (${cause}). An admin can check the network, or set GATEWAY_EMBEDDING_DIR.`,
    );
}
