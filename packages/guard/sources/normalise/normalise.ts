import { decodeEscapes } from './decodeEscapes';
import { plainCharacters } from './plainCharacters';
import { identityView, rewrite, type View } from './view';

/** The text as a reader would understand it, with a map back to what was written. */
export function normalise(text: string): View {
    return plainCharacters(decodeEscapes(identityView(text)));
}

/**
 * The normalised view, then the literal one where they differ. `CORP\titan` and the password `p%40ss` hold no
 * escapes, and a zero-width space can stand between two words as well as inside one.
 */
export function readingsOf(text: string): [View] | [View, View] {
    const original = identityView(text);
    const decoded = decodeEscapes(original);
    const spaced = rewrite(original, /\u200b/g, () => ' ');
    if (decoded === original && spaced === original) return [plainCharacters(original)];
    return [plainCharacters(decoded), plainCharacters(spaced)];
}
