export type Reading = { placeholder: string; end: number } | 'incomplete' | undefined;

export const isWordChar = (char: string | undefined): boolean => char !== undefined && /\w/.test(char);

/** Recognises known placeholders, also as models bend them: `[person_1]`, `\[PERSON\_1\]`, `[PERSON 1]`, `PERSON_1`. */
export class PlaceholderReader {
    private readonly names = new Set<string>();
    private readonly prefixes = new Set<string>();

    constructor(placeholders: Iterable<string>) {
        for (const placeholder of placeholders) {
            const name = placeholder.slice(1, -1);
            this.names.add(name);
            for (let length = name.length; length > 0 && !this.prefixes.has(name.slice(0, length)); length--) {
                this.prefixes.add(name.slice(0, length));
            }
        }
    }

    /** Reads at `start`. `incomplete` means that more text could still make it a placeholder. */
    read(text: string, start: number, previous: string | undefined, isLast: boolean): Reading {
        const reading = this.readAnyForm(text, start, previous, isLast);
        return isLast && reading === 'incomplete' ? undefined : reading;
    }

    private readAnyForm(text: string, start: number, previous: string | undefined, isLast: boolean): Reading {
        const first = text[start] as string;
        if (first === '[') return this.readName(text, start + 1, ']', isLast);
        if (first === '\\') {
            if (start + 1 === text.length) return 'incomplete';
            return text[start + 1] === '[' ? this.readName(text, start + 2, '\\]', isLast) : undefined;
        }
        if (!this.prefixes.has(first) || isWordChar(previous)) return undefined;
        // A reply that breaks off at "[PERSON_1" may have meant [PERSON_12].
        return this.readName(text, start, '', isLast && previous !== '[');
    }

    /** Without a `closer` the name is bare, so it must be in capitals, with underscores, and end a word. */
    private readName(text: string, start: number, closer: string, isLast: boolean): Reading {
        let name = '';
        let at = start;
        for (; at < text.length; at++) {
            if (this.names.has(name) && !isWordChar(text[at])) break;
            if (text[at] === '\\') {
                if (!this.prefixes.has(`${name}_`)) return undefined;
                if (at + 1 === text.length) return 'incomplete';
                if (text[++at] !== '_') return undefined;
            }
            const char = text[at] as string;
            name += closer ? loosely(char) : char;
            if (!this.prefixes.has(name)) return undefined;
        }
        if (at === text.length && !(isLast && !closer && this.names.has(name))) return 'incomplete';
        const found = text.slice(at, at + closer.length);
        if (found === closer) return { placeholder: `[${name}]`, end: at + closer.length };
        return closer.startsWith(found) ? 'incomplete' : undefined;
    }
}

function loosely(char: string): string {
    if (char === ' ') return '_';
    return char >= 'a' && char <= 'z' ? char.toUpperCase() : char;
}
