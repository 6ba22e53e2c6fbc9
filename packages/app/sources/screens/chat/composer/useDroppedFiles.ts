import type { PickedFile } from '@/files/pickFiles';

/** Only a browser has files dropped or pasted into it. */
export function useDroppedFiles(_onFiles: (files: PickedFile[]) => void): void {}
