import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withoutCaselessGuesses } from './caseless';
import { decode } from './decode';
import { FEATURE_COUNT, writeFeatures } from './features';
import { Network, OUTPUT_COUNT } from './network';
import { tokenise } from './tokenise';
import type { Tagger } from './types';
import { WordSet } from './wordSet';

export type { TaggedSpan, Tagger, TagLabel } from './types';

export async function loadTagger(modelDir: string): Promise<Tagger> {
    const lexicon = WordSet.fromBytes(await readFile(join(modelDir, 'lexicon.bin')));
    const ordinaryWords = WordSet.fromBytes(await readFile(join(modelDir, 'ordinary-words.bin')));
    const network = await Network.load(join(modelDir, 'tagger.onnx'));
    return {
        async tag(text) {
            const tokens = tokenise(text, lexicon);
            if (tokens.length === 0) return [];
            // An empty row at each end shows the network where the text stops.
            const features = new Int32Array((tokens.length + 2) * FEATURE_COUNT);
            for (const [index, token] of tokens.entries()) {
                writeFeatures(text, token, lexicon, features, (index + 1) * FEATURE_COUNT);
            }
            const chances = await network.run(features);
            return withoutCaselessGuesses(text, decode(text, tokens, chances.subarray(OUTPUT_COUNT)));
        },
        isOrdinaryWord: (word) => ordinaryWords.rowOf(word.toLowerCase()) > 0,
    };
}
