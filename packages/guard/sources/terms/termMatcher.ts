import type { Category } from '@gateway/contract';
import type { Detection } from '../detection';
import { readingsOf } from '../normalise/normalise';
import { findInReadings } from './findInReadings';
import { PhraseIndex } from './phraseIndex';

/** Finds an organisation's custom terms as whole words, in any case and script. */
export class TermMatcher {
    private readonly index = new PhraseIndex<Category>();

    constructor(terms: Iterable<{ term: string; category: Category }>) {
        for (const { term, category } of terms) {
            for (const reading of readingsOf(term)) this.index.add(reading.text, category);
        }
    }

    find(text: string): Detection[] {
        if (this.index.isEmpty) return [];
        return findInReadings(text, (normalised) =>
            this.index.find(normalised).map(({ start, end, value: category }) => {
                return { category, type: 'TERM', start, end, reason: `On the custom term list for ${category}` };
            }),
        );
    }
}
