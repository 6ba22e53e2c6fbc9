/** Between two of Unicode's noncharacters, which are meant for a program's own use. */
const RAISED = /\ufdd0([^\ufdd0\ufdd1]*)\ufdd1/g;
const ORDINAL = /^\d(st|nd|rd|th|er|re|ème)[.,]?$/i;
/** nᵒ, Mᵐᵉ, Dʳ, MᶜDonald, 3ᵉ: what stands before the raised part, a `^`, and that part. */
const ABBREVIATION = /(?<![\p{L}\p{N}])(n\^os?|m\^(me|lle|c)|[dp]\^re?|\d\d?\^[eo])\.?$/iu;
const NEEDS_NO_BRACKETS = /^([-−+]?[\p{L}\p{N},.]{1,20}[-−+]?|\[.{1,20}\]|\([^)]{1,20}\))$/u;
const WORD = /[\p{L}\p{N}]/u;

/** Marks text as a superscript, for `spellSuperscripts`. */
export function raised(text: string): string {
    const core = text.trim();
    return core ? text.replace(core, () => `\ufdd0${core}\ufdd1`) : text;
}

/**
 * Writes 10³ as 10^3, and keeps a footnote's mark off the name or number beside it. Unicode's raised digits would
 * hide a number from the scanner. Ordinals and abbreviations stay whole, so that "3rd May 1980" is still a date
 * and "nᵒ" still labels a number.
 */
export function spellSuperscripts(marked: string): string {
    const text = marked.replace(/\ufdd1( *)\ufdd0/g, '$1');
    return text.replace(RAISED, (match: string, core: string, at: number) => {
        if (!WORD.test(core) || ORDINAL.test(text.charAt(at - 1) + core)) return core;
        if (ABBREVIATION.test(`${text.slice(Math.max(0, at - 3), at)}^${core}`)) return core;
        const gap = WORD.test(text.charAt(at + match.length)) ? ' ' : '';
        return `^${NEEDS_NO_BRACKETS.test(core) ? core : `(${core})`}${gap}`;
    });
}
