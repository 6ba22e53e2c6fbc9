import { File } from 'expo-file-system';
import type { PickedFile } from './pickFiles';

export function formDataOf({ uri, name, mimeType }: PickedFile): FormData {
    const form = new FormData();
    // React Native streams a part of this shape from disk.
    form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob);
    return form;
}

/** The picker leaves an unmasked copy in the app's cache folder, which must not outlive the upload. */
export function releasePickedFile({ uri }: PickedFile): void {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
}
