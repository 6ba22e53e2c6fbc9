import { createHmac, randomBytes } from 'node:crypto';
import type { Detection } from '@gateway/guard';
import { LRUCache } from 'lru-cache';

/** Recent results: offsets without values, under a hash whose key dies with the process. */
export class ScanCache {
    private readonly secret = randomBytes(32);
    private readonly results = new LRUCache<string, Detection[]>({
        max: 50_000,
        maxSize: 250_000,
        sizeCalculation: (detections) => detections.length + 1,
    });

    /** Calls `scan` with only the texts that it hasn't seen, each once. */
    async through(texts: readonly string[], scan: (texts: string[]) => Promise<Detection[][]>): Promise<Detection[][]> {
        // In UTF-8, all lone surrogates would hash alike.
        const keys = texts.map((text) => createHmac('sha256', this.secret).update(text, 'utf16le').digest('base64'));
        const found = new Map(keys.map((key) => [key, this.results.get(key)]));
        const missing = new Map(keys.flatMap((key, at) => (found.get(key) ? [] : [[key, texts[at] as string]])));
        const scanned = await scan([...missing.values()]);
        for (const [at, key] of [...missing.keys()].entries()) {
            found.set(key, scanned[at]);
            this.results.set(key, scanned[at]);
        }
        return keys.map((key) => (found.get(key) as Detection[]).map((detection) => ({ ...detection })));
    }
}
