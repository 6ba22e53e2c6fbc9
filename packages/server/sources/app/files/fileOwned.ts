import type { UploadedFile } from '@gateway/contract';
import { filesDescribe, ownFiles } from '@/app/files/fileRows';
import { filesDiscardWrite } from '@/app/files/filesDiscard';
import type { Actor } from '@/app/identity/actor';
import { GatewayError, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { files } from '@/storage/schema';
import { writeTogether } from '@/storage/writeTogether';

export async function fileGet(services: Services, actor: Actor, id: string): Promise<UploadedFile> {
    const [file] = await filesDescribe(services, ownFiles(actor, [id]));
    if (!file) throw notFound('File');
    return file;
}

export async function fileDelete(services: Services, actor: Actor, id: string): Promise<void> {
    await fileGet(services, actor, id);
    await writeTogether(services.db, [filesDiscardWrite([id])]);
    if ((await services.db.$count(files, ownFiles(actor, [id]))) > 0) {
        throw new GatewayError(409, 'file_in_use', 'An assistant uses this file. Remove it there.');
    }
}
