import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Adapter } from '@/providers/adapter';
import { ProviderError, type ProviderEvent } from '@/providers/provider';
import { readReply } from '@/providers/readReply';

export interface Outcome {
    text: string;
    toolCalls?: ProviderEvent[];
    finish?: Omit<Extract<ProviderEvent, { type: 'finish' }>, 'type'>;
    failure?: { message: string; retryable: boolean };
}

/** Gathers a provider's events, holding it to its contract: one finish at the end, or else a ProviderError. */
export async function outcomeOf(batches: AsyncIterable<ProviderEvent[]>): Promise<Outcome> {
    const outcome: Outcome = { text: '' };
    try {
        for await (const batch of batches) {
            for (const event of batch) {
                if (outcome.finish) throw new Error('An event followed the finish');
                if (event.type === 'text') outcome.text = outcome.text.concat(event.text.valueOf());
                else if (event.type === 'toolCall') outcome.toolCalls = [...(outcome.toolCalls ?? []), event];
                else outcome.finish = { reason: event.reason, usage: event.usage };
            }
        }
        expect(outcome.finish).toBeDefined();
    } catch (error) {
        if (!(error instanceof ProviderError) || outcome.finish) throw error;
        outcome.failure = { message: error.message, retryable: error.retryable };
    }
    return outcome;
}

export function readInPieces(adapter: Adapter, bytes: Uint8Array, cuts: number[]): Promise<Outcome> {
    const edges = [0, ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b)];
    return outcomeOf(readReply(adapter, Readable.from(edges.map((start, n) => bytes.subarray(start, edges[n + 1])))));
}

/** A fixture must read the same with any line ending, a byte at a time, and cut anywhere. */
export async function expectFixture(adapter: Adapter, file: URL, expected: Outcome): Promise<void> {
    for (const lineEnd of ['\n', '\r\n', '\r']) {
        const bytes = Buffer.from(readFileSync(file, 'utf8').replaceAll('\n', lineEnd));
        const readsRight = async (cuts: number[]): Promise<void> => {
            expect(await readInPieces(adapter, bytes, cuts)).toEqual(expected);
        };
        await readsRight([...bytes.keys()]);
        await fc.assert(fc.asyncProperty(fc.array(fc.nat()), readsRight), { seed: 7, numRuns: 20 });
    }
}
