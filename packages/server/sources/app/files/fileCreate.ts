import { randomUUID } from 'node:crypto';
import { LIMITS, type UploadedFile } from '@gateway/contract';
import type { Actor } from '@/app/identity/actor';
import { extractText } from '@/documents/extractText';
import type { NamedBytes } from '@/documents/readDocument';
import type { Services } from '@/services';
import { files } from '@/storage/schema';

export const KEPT_MS = LIMITS.vaultDays * 86_400_000;

/** Reads the upload before anything is stored, so that an instance that dies leaves no file half made. */
export async function fileCreate(
    services: Services,
    actor: Actor,
    { name, bytes }: NamedBytes,
    signal: AbortSignal,
): Promise<UploadedFile> {
    const { db, cipher } = services;
    const read = await extractText(services, { name, bytes }, 'upload', signal);
    signal.throwIfAborted();
    const id = randomUUID();
    const outcome =
        'error' in read
            ? ({ status: 'failed', error: read.error } as const)
            : ({ status: 'ready', warning: read.warning } as const);
    const file = { id, name, sizeBytes: bytes.length, ...outcome };
    await db.insert(files).values({
        ...file,
        ownerId: actor.id,
        name: cipher.seal(name, `files.name:${id}`),
        text: 'text' in read ? cipher.seal(read.text, `files.text:${id}`) : null,
        expiresAt: new Date(Date.now() + KEPT_MS),
    });
    return file;
}
