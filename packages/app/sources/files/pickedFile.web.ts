import type { PickedFile } from './pickFiles';

export function formDataOf({ file, name }: PickedFile): FormData {
    const form = new FormData();
    if (file) form.append('file', file, name);
    return form;
}

export function releasePickedFile({ uri }: PickedFile): void {
    URL.revokeObjectURL(uri);
}
