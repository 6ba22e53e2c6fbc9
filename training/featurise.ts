// Gives training the product's own tokens and features. Called from tagger/features.py.
//   hash WORDS OUT               the hash of each line of WORDS, as uint32
//   tokens LEXICON EXAMPLES OUT  for each token of each example: example, start, end and features, as int32
import { createReadStream, readFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { FEATURE_COUNT, writeFeatures } from '../packages/guard/sources/tagger/features';
import { tokenise } from '../packages/guard/sources/tagger/tokenise';
import { hashText, WordSet } from '../packages/guard/sources/tagger/wordSet';

const WIDTH = 3 + FEATURE_COUNT;

function writeHashes(wordsPath: string, outPath: string): void {
    const words = readFileSync(wordsPath, 'utf8').split('\n');
    writeFileSync(
        outPath,
        Uint32Array.from(words, (word) => hashText(word)),
    );
}

async function writeTokens(lexiconPath: string, examplesPath: string, outPath: string): Promise<void> {
    const lexicon = WordSet.fromBytes(readFileSync(lexiconPath));
    const out = await open(outPath, 'w');
    let example = 0;
    for await (const line of createInterface({ input: createReadStream(examplesPath) })) {
        const { text } = JSON.parse(line) as { text: string };
        const tokens = tokenise(text, lexicon);
        const rows = new Int32Array(tokens.length * WIDTH);
        // Python counts code points.
        const place = /[\ud800-\udbff]/.test(text) ? (at: number) => [...text.slice(0, at)].length : Number;
        for (const [index, token] of tokens.entries()) {
            rows.set([example, place(token.start), place(token.end)], index * WIDTH);
            writeFeatures(text, token, lexicon, rows, index * WIDTH + 3);
        }
        writeFileSync(out.fd, rows);
        example++;
    }
    await out.close();
}

const [command, first = '', second = '', third = ''] = process.argv.slice(2);
if (command === 'hash') writeHashes(first, second);
else await writeTokens(first, second, third);
