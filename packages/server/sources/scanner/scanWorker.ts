import type { Detection } from '@gateway/guard';
import { detect } from '@gateway/guard/detect';
import { loadTagger } from '@gateway/guard/tagger';
import { TAGGER_DIR } from '@/paths';
import { type FromWorker, HEARTBEAT_MS, sizeOf, type ToWorker } from './messages';
import { Scheduler } from './scheduler';

const WARM_UP = 'Dear Ms Ana Weber, ring +44 20 7946 0000 or write to ana@mail.example about card 4111 1111 1111 1111.';

// A signal to the whole process group must leave the gateway its scanner while it drains.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('disconnect', () => process.exit(0));

const send = (message: FromWorker): unknown => process.send?.(message, () => {});
setInterval(() => send({ kind: 'alive' }), HEARTBEAT_MS);

const scheduler = new Scheduler();
const wanted = new Set<number>();
const loading = loadTagger(TAGGER_DIR);

async function scan(id: number, texts: readonly string[], background: boolean): Promise<Detection[][]> {
    const tagger = await loading;
    return scheduler.run({ size: sizeOf(texts), background }, async (pause) => {
        const checkpoint = (): Promise<void> | undefined => {
            if (!wanted.has(id)) throw new Error('Cancelled');
            return pause();
        };
        const detections: Detection[][] = [];
        for (const text of texts) detections.push(await detect(text, tagger, checkpoint));
        return detections;
    });
}

function faultOf(error: unknown): string {
    if (!(error instanceof Error)) return 'Unknown error';
    const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
    return `${error.name} ${frames?.match(/^ +(at .*)$/m)?.[1] ?? ''}`;
}

process.on('message', async (message: ToWorker) => {
    const { id } = message;
    if (message.kind === 'cancel') return wanted.delete(id);
    wanted.add(id);
    try {
        send({ kind: 'scanned', id, detections: await scan(id, message.texts, message.background) });
    } catch (error) {
        if (wanted.has(id)) send({ kind: 'failed', id, fault: faultOf(error) });
    }
    return wanted.delete(id);
});

// Patterns compile on first use, and again for speed on the second; nobody's prompt should pay for that.
for (const text of [WARM_UP, WARM_UP, `${WARM_UP} ✓`, `${WARM_UP} ✓`]) await detect(text, await loading);
send({ kind: 'ready' });
