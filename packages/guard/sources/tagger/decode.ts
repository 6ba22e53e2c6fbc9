import { OUTPUT_COUNT, Output } from './network';
import { Gap, Kind, type Token } from './tokenise';
import type { TaggedSpan, TagLabel } from './types';

type Family = 'person' | 'address' | 'health';

/**
 * A span needs one word above `seed`, and then takes in its neighbours above `grow`. Half a masked name still
 * leaks, while one word too many costs little, so `grow` is the lower.
 */
export type Thresholds = Record<Family, { seed: number; grow: number }>;

export const THRESHOLDS: Thresholds = {
    person: { seed: 0.2, grow: 0.08 },
    address: { seed: 0.7, grow: 0.15 },
    health: { seed: 0.4, grow: 0.2 },
};

const FAMILIES: [Family, [Output, TagLabel][]][] = [
    [
        'person',
        [
            [Output.PersonStart, 'PERSON'],
            [Output.Person, 'PERSON'],
        ],
    ],
    ['address', [[Output.Address, 'ADDRESS']]],
    [
        'health',
        [
            [Output.Condition, 'CONDITION'],
            [Output.Drug, 'DRUG'],
            [Output.Procedure, 'PROCEDURE'],
        ],
    ],
];

interface Guess {
    token: Token;
    family: Family;
    label: TagLabel;
    chance: number;
    startsName: boolean;
}

/** The likeliest family for a token among those above their `grow` threshold. */
function guessAt(token: Token, chances: Float32Array, offset: number, thresholds: Thresholds): Guess | undefined {
    if (token.kind === Kind.Placeholder || (chances[offset + Output.Nothing] as number) > 0.99) return undefined;
    const chanceOf = (output: Output): number => chances[offset + output] as number;
    let best: Guess | undefined;
    for (const [family, outputs] of FAMILIES) {
        const chance = outputs.reduce((sum, [output]) => sum + chanceOf(output), 0);
        if (chance < thresholds[family].grow || chance <= (best?.chance ?? 0)) continue;
        const [output, label] = outputs.reduce((a, b) => (chanceOf(b[0]) > chanceOf(a[0]) ? b : a));
        const startsName = output === Output.PersonStart && chanceOf(output) > 0.8;
        best = { token, family, label, chance, startsName };
    }
    return best;
}

function continues(previous: Guess, next: Guess): boolean {
    const { gap } = next.token;
    if (previous.family !== next.family) return false;
    if (next.family === 'address' || gap === Gap.None) return true;
    return gap < Gap.Line && previous.label === next.label && !(next.startsName && previous.chance > 0.5);
}

function spanOf(text: string, run: Guess[], thresholds: Thresholds): TaggedSpan[] {
    const words = run.filter(({ token }) => token.kind !== Kind.Symbol);
    if (words.length === 0) return [];
    const surest = words.reduce((a, b) => (b.chance > a.chance ? b : a));
    const { label, family, chance } = surest;
    if (chance < thresholds[family].seed) return [];

    // A doubtful lower-case word beside a capitalised name belongs to the sentence: "send Ana the file".
    const isLowerCase = ({ token }: Guess): boolean => /\p{Ll}/u.test(text.charAt(token.start));
    const canBeEdge = (word: Guess): boolean =>
        family !== 'person' || word.chance > 0.5 || !isLowerCase(word) || isLowerCase(surest);
    const first = words.find(canBeEdge) ?? surest;
    const last = words.findLast(canBeEdge) ?? surest;
    return [{ label, start: first.token.start, end: last.token.end, score: Math.min(chance, 1) }];
}

/** Turns each token's chances into spans. */
export function decode(text: string, tokens: Token[], chances: Float32Array, thresholds = THRESHOLDS): TaggedSpan[] {
    const runs: Guess[][] = [];
    let previous: Guess | undefined;
    tokens.forEach((token, index) => {
        const guess = guessAt(token, chances, index * OUTPUT_COUNT, thresholds);
        if (guess && previous && continues(previous, guess)) runs.at(-1)?.push(guess);
        else if (guess) runs.push([guess]);
        previous = guess;
    });
    return runs.flatMap((run) => spanOf(text, run, thresholds));
}
