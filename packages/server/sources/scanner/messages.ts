import type { Detection } from '@gateway/guard';

export type ToWorker =
    { kind: 'scan'; id: number; texts: readonly string[]; background: boolean } | { kind: 'cancel'; id: number };

/** `fault` is an error's name and place, never its message, which may quote the text. */
export type FromWorker =
    | { kind: 'ready' }
    | { kind: 'alive' }
    | { kind: 'scanned'; id: number; detections: Detection[][] }
    | { kind: 'failed'; id: number; fault: string };

export const HEARTBEAT_MS = 500;

/** A job's size in characters. Each text also has a fixed cost, so thousands of tiny ones make a long job. */
export function sizeOf(texts: readonly string[]): number {
    return texts.reduce((size, text) => size + text.length + 16, 0);
}
