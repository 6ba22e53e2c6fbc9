import { rewrite, type View } from './view';

const NOT_PLAIN = /[^\t\n\r -~]/;
const INVISIBLE = /(?:[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Me}]|[^\P{Cc}\t\n\v\f\r\x85])+/gu;
/** A letter with its combining marks or Hangul parts, or a character that has a plainer form. */
const VARIANT =
    /[^\p{M}\s]?[\p{M}\u1160-\u11ff\uff9e\uff9f]{1,30}|(?![\t\n\r -~])[\p{Changes_When_NFKC_Casefolded}\p{Nd}\p{Pd}\p{White_Space}\p{Pi}\p{Pf}‚„ʼ−]/gu;

const REPLACEMENTS: [RegExp, string][] = [
    [/^[\v\f\x85\u2028\u2029]$/, '\n'],
    [/^\p{White_Space}$/u, ' '],
    [/^[‘’‚‛ʼ´]$/, "'"],
    [/^[“”„‟]$/, '"'],
    [/^[—―]$/, '—'],
    [/^[\p{Pd}−]$/u, '-'],
];
/** NFKC would glue these to the word before them: `Kestrel™` to `KestrelTM`, a footnote mark to a number. */
const KEPT = /^[™℠№ºª²³¹¼-¾\u2070-\u209f\u2150-\u215f]$/;
const LONGEST_EXPANSION = 3;

/** Unicode lays every script's digits out in runs of ten. */
function digitValue(digit: string): number {
    const code = digit.codePointAt(0) as number;
    let first = code;
    while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first--;
    return (code - first) % 10;
}

function plainForm(found: string): string {
    const replacement = REPLACEMENTS.find(([pattern]) => pattern.test(found));
    if (replacement) return replacement[1];
    if (KEPT.test(found)) return found;
    // Marks that compose with nothing are decoration on a Latin letter or a digit, but spelling in other scripts.
    const plain = found.normalize('NFKC').replace(/(?<=^[\p{Script=Latin}!-~])\p{M}+/u, '');
    if (/^\p{Nd}$/u.test(plain)) return String(digitValue(plain));
    return plain.length > found.length * LONGEST_EXPANSION ? found : plain;
}

const LOOKALIKES = 'аеорсухіјѕАВЕКМНОРСТХІοΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_TWINS = 'aeopcyxijsABEKMHOPCTXIoABEZHIKMNOPTYX';
/** Cyrillic and Greek letters posing as Latin ones inside a Latin word, and a long dash inside a number. */
const IMPOSTOR = new RegExp(
    String.raw`[${LOOKALIKES}](?:(?<=[A-Za-z][${LOOKALIKES}]{1,6})|(?=[${LOOKALIKES}]{0,5}[A-Za-z]))|—(?<=\d.)(?=\d)`,
    'g',
);

/** Drops invisible characters, and gives letters, digits, spaces, dashes and quotes their plain forms. */
export function plainCharacters(source: View): View {
    if (!NOT_PLAIN.test(source.text)) return source;
    const forms = new Map<string, string>();
    const visible = rewrite(source, INVISIBLE, () => '');
    const plain = rewrite(visible, VARIANT, (found) => {
        if (!forms.has(found)) forms.set(found, plainForm(found));
        return forms.get(found) as string;
    });
    return rewrite(plain, IMPOSTOR, (found) => LATIN_TWINS[LOOKALIKES.indexOf(found)] ?? '-');
}
