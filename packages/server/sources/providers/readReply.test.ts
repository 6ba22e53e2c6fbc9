import { readdirSync, readFileSync } from 'node:fs';
import { PROTOCOLS } from '@gateway/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { outcomeOf, readInPieces } from '../../testing/replyStreams';
import { MAX_EVENT_CHARS, readReply } from './readReply';
import { ADAPTERS } from './streamCompletion';

const seeded = { seed: 20_270_106, numRuns: 400 };
const cuts = fc.array(fc.nat(), { maxLength: 8 });

/** Puts `value` in place of the nth value of the stream's JSON. */
function withValueReplaced(stream: string, nth: number, value: unknown): string {
    let seen = 0;
    return stream.replace(/(?<=^data: )\{.*/gm, (json) =>
        JSON.stringify(JSON.parse(json, (_, old) => (seen++ === nth ? value : old))),
    );
}

describe.each(PROTOCOLS)('the %s reader', (protocol) => {
    const adapter = ADAPTERS[protocol];
    const folder = new URL(`${protocol}/fixtures/`, import.meta.url);
    const fixture = fc.constantFrom(...readdirSync(folder).map((name) => readFileSync(new URL(name, folder), 'utf8')));

    async function keepsItsContract(bytes: Uint8Array, at: number[]) {
        const outcome = await readInPieces(adapter, bytes, at);
        expect(outcome).toEqual(await readInPieces(adapter, bytes, []));
        expect(outcome.failure?.message ?? '').not.toContain('Jane');
        expect(outcome.text).not.toContain('[object');
        for (const count of Object.values(outcome.finish?.usage ?? {})) expect(count).toBeGreaterThanOrEqual(0);
    }

    test('finishes or fails cleanly when any value has the wrong shape', () =>
        fc.assert(
            fc.asyncProperty(fixture, fc.nat(50), fc.jsonValue({ maxDepth: 2 }), cuts, (stream, nth, value, at) =>
                keepsItsContract(Buffer.from(withValueReplaced(stream, nth, value)), at),
            ),
            seeded,
        ));

    test('finishes or fails cleanly when bytes are damaged', () =>
        fc.assert(
            fc.asyncProperty(
                fixture,
                fc.nat(1_500),
                fc.nat(40),
                fc.uint8Array(),
                cuts,
                (stream, start, lost, noise, at) => {
                    const bytes = Buffer.from(stream);
                    return keepsItsContract(
                        Buffer.concat([bytes.subarray(0, start), noise, bytes.subarray(start + lost)]),
                        at,
                    );
                },
            ),
            seeded,
        ));

    test('never takes a cut-off reply for a finished one', async () => {
        const bytes = readFileSync(new URL('text.sse', folder));
        for (let length = 0; length < bytes.length; length++) {
            const { text, failure } = await readInPieces(adapter, bytes.subarray(0, length), []);
            if (failure) expect(failure.retryable, `cut at ${length}`).toBe(true);
            else expect(text).toBe('Grüß [PERSON_1] 👋');
        }
    });
});

test('stops reading an event that never ends', async () => {
    let sent = 0;
    async function* endless() {
        yield Buffer.from('data: ');
        for (; ; sent += 100_000) yield Buffer.alloc(100_000, 'x');
    }
    const { failure } = await outcomeOf(readReply(ADAPTERS.openai, endless()));
    expect(failure).toEqual({ message: 'The provider sent an oversized event', retryable: false });
    expect(sent).toBeLessThanOrEqual(MAX_EVENT_CHARS);
});

test.each(['<!doctype html>\n<p>Welcome</p>', '{"choices":[]}'])('says so when the answer is %j', async (page) => {
    const { failure } = await readInPieces(ADAPTERS.openai, Buffer.from(page), []);
    expect(failure).toEqual({ message: expect.stringContaining('check the address'), retryable: false });
});
