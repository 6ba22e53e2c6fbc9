const NOTE =
    'Private details in this conversation were replaced with placeholders: a type and a number in square brackets. ' +
    'Use each one exactly as written, wherever you would use what it stands for; the reader will see the real detail. ' +
    "Don't guess what a placeholder or [REDACTED] hides, and don't make up new ones.";

/** What a model is told about the placeholders that it gets, given with their originals. */
export function placeholderNote(originals: ReadonlyMap<string, string>): string {
    const links = samePeople(originals).map(
        (placeholders) => `${placeholders.join(' and ')} are forms of one name, so probably the same person.`,
    );
    return [NOTE, ...links].join(' ');
}

/** Joins each spelling to the one fuller name that holds all its words. "Roe" beside two Roes stays alone. */
function samePeople(originals: ReadonlyMap<string, string>): string[][] {
    const names = [...originals]
        .filter(([placeholder]) => placeholder.startsWith('[PERSON_'))
        .map(([placeholder, name]) => ({ placeholder, words: name.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [] }))
        .sort((a, b) => b.words.length - a.words.length);

    const people: string[][] = [];
    const peopleByWord = new Map<string, Set<string[]>>();
    for (const { placeholder, words } of names) {
        const [rarest = [], ...others] = words
            .map((word) => peopleByWord.get(word) ?? new Set<string[]>())
            .sort((a, b) => a.size - b.size);
        const matches = [...rarest].filter((person) => others.every((sharing) => sharing.has(person)));
        if (matches.length === 1) matches[0]?.push(placeholder);
        if (matches.length > 0) continue;
        const person = [placeholder];
        people.push(person);
        for (const word of words) peopleByWord.set(word, (peopleByWord.get(word) ?? new Set()).add(person));
    }
    return people.filter((person) => person.length > 1);
}
