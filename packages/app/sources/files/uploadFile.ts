import { LIMITS, type UploadedFile } from '@gateway/contract';
import { gateway } from '@/gateway/client';
import { UserError } from '@/gateway/errors';
import { strings } from '@/strings';
import { formDataOf, releasePickedFile } from './pickedFile';
import type { PickedFile } from './pickFiles';

const POLL_INTERVAL_MS = 400;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface UploadOptions {
    signal: AbortSignal;
    /** `fraction` is the share of the bytes sent, from 0 to 1. */
    onProgress(progress: { status: 'uploading' | 'indexing'; fraction: number }): void;
}

async function sendBytes(picked: PickedFile, { signal, onProgress }: UploadOptions): Promise<UploadedFile> {
    try {
        if ((picked.size ?? 0) > LIMITS.fileBytes) throw new UserError(strings.common.fileTooLarge);
        return await gateway.post<UploadedFile>('/files', formDataOf(picked), {
            signal,
            timeout: UPLOAD_TIMEOUT_MS,
            headers: { 'Content-Type': 'multipart/form-data' },
            onUploadProgress: ({ progress = 0 }) => onProgress({ status: 'uploading', fraction: progress }),
        });
    } finally {
        releasePickedFile(picked);
    }
}

/** Removes a file that nothing uses. A failure is ignored, as the user has already let go of the file. */
export function discardFile(id: string): void {
    gateway.delete(`/files/${id}`).catch(() => undefined);
}

/** Resolves once the gateway has read the file; otherwise rejects with the reason. */
export async function uploadFile(picked: PickedFile, options: UploadOptions): Promise<UploadedFile> {
    let file = await sendBytes(picked, options);
    try {
        while (file.status === 'uploading' || file.status === 'indexing') {
            options.onProgress({ status: 'indexing', fraction: 1 });
            await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
            file = await gateway.get<UploadedFile>(`/files/${file.id}`, { signal: options.signal });
        }
        if (file.status === 'failed') throw new UserError(file.error ?? strings.common.fileUnreadable);
        return file;
    } catch (error) {
        discardFile(file.id);
        throw error;
    }
}
