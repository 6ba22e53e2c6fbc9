import { LIMITS, type UploadedFile } from '@gateway/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { dialogs } from '@/dialogs/dialogs';
import { type PickedFile, pickFiles } from '@/files/pickFiles';
import { discardFile, uploadFile } from '@/files/uploadFile';
import { messageOf } from '@/gateway/errors';
import { strings } from '@/strings';

/** A file in the editor. It has an `id` once the gateway has read it. */
export type EditedFile = Pick<UploadedFile, 'name' | 'status' | 'error' | 'warning'> & {
    key: string;
    id?: string;
    fraction?: number;
};

export interface AssistantFiles {
    files: EditedFile[];
    hasChanges: boolean;
    add(): Promise<void>;
    remove(key: string): void;
    /** Call after a save, so that leaving doesn't delete the new files. */
    keep(): void;
}

/** The saved files, with this visit's uploads and removals laid over them. */
export function useAssistantFiles(saved: UploadedFile[]): AssistantFiles {
    const [added, setAdded] = useState<EditedFile[]>([]);
    const [removed, setRemoved] = useState<string[]>([]);
    const undoers = useRef(new Map<string, () => void>()).current;
    useEffect(
        () => () => {
            for (const undo of undoers.values()) undo();
        },
        [undoers],
    );
    const kept = saved.filter(({ id }) => !removed.includes(id) && !added.some((file) => file.id === id));
    const files = [...kept.map((file) => ({ ...file, key: file.id })), ...added];

    async function upload(picked: PickedFile): Promise<void> {
        const key = randomUUID();
        const controller = new AbortController();
        const show = (change: Partial<EditedFile>): void =>
            setAdded((all) => all.map((file) => (file.key === key ? { ...file, ...change } : file)));
        undoers.set(key, () => controller.abort());
        setAdded((all) => [...all, { key, name: picked.name, status: 'uploading', fraction: 0 }]);
        try {
            const file = await uploadFile(picked, { signal: controller.signal, onProgress: show });
            undoers.set(key, () => discardFile(file.id));
            show(file);
        } catch (error) {
            show({ status: 'failed', error: messageOf(error) });
        }
    }

    return {
        files,
        hasChanges: added.length + removed.length > 0,
        async add() {
            const picked = await pickFiles();
            const room = LIMITS.filesPerAssistant - files.length;
            for (const file of picked.slice(0, room)) void upload(file);
            const leftOut = picked.slice(room).map(({ name }) => name);
            if (leftOut.length > 0)
                await dialogs.alert(strings.assistants.tooManyFiles, strings.assistants.leftOut(leftOut));
        },
        remove(key) {
            undoers.get(key)?.();
            if (undoers.delete(key)) setAdded((all) => all.filter((file) => file.key !== key));
            else setRemoved((keys) => [...keys, key]);
        },
        keep: () => undoers.clear(),
    };
}
