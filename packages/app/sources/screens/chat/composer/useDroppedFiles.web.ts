import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/files/pickFiles';

function asPicked(file: File): PickedFile {
    const { name, size, lastModified } = file;
    return { file, name, size, lastModified, uri: URL.createObjectURL(file) };
}

/** Takes files dropped or pasted anywhere on the chat, which a browser would otherwise open in its place. */
export function useDroppedFiles(onFiles: (files: PickedFile[]) => void): void {
    const isFocused = useIsFocused();
    const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
        if (!transfer?.files.length) return;
        event.preventDefault();
        onFiles([...transfer.files].map(asPicked));
    });

    useEffect(() => {
        if (!isFocused) return;
        const listening = new AbortController();
        const options = { signal: listening.signal };
        addEventListener(
            'dragover',
            (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
            options,
        );
        addEventListener('drop', (event) => take(event, event.dataTransfer), options);
        // Office programs copy a picture of the text along with it, and then the text is what was meant.
        addEventListener(
            'paste',
            (event) => event.clipboardData?.types.includes('text/plain') || take(event, event.clipboardData),
            options,
        );
        return () => listening.abort();
    }, [isFocused]);
}
