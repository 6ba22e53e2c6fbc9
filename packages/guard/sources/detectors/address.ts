import type { Span } from '../normalise/view';
import { before, finding, matchAt, type Rule, regex, spanOf } from './rule';

const NAME = String.raw`\p{Lu}[\p{L}'.-]{0,24}`;
const HOUSE = String.raw`\d{1,5}(?:[A-Za-z]|[-/]\d{1,4})?`;
const STREET_TYPES = `Street|St|Road|Rd|Avenue|Ave|Boulevard|Blvd|Lane|Ln|Drive|Dr|Court|Ct|Place|Pl|Terrace|Crescent|Close|Way|Square|Sq|Gardens|Grove|Mews|Parkway|Pkwy|Highway|Hwy|Circle|Trail|Row|Walk|Parade|Plaza`;
const ROMANCE_NAME = `(?:(?:de|del|della|dei|du|des|da|do|dos|la|las|los|le) |[dl]'){0,2}${NAME}`;
const UK_POSTCODE = String.raw`[A-PR-UWYZ][A-HK-Y]?\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}`;

const ADDRESS = regex('gu')`
    (?=[\d\p{Lu}acfdpu])(?<![\p{L}\d])(?:
    ${HOUSE},? (?:(?:${NAME}|\d{1,3}(?:st|nd|rd|th)) ){1,3}(?:${STREET_TYPES}|${STREET_TYPES.toUpperCase()})(?: [NS][EW]\b)?
    |${HOUSE}(?: bis| ter)?,? (?:[Rr]ue|[Aa]venue|[Bb]oulevard|[Cc]hemin|[Aa]llée|[Ii]mpasse|[Qq]uai|place(?= d[eu]))(?: ${ROMANCE_NAME}){1,4}
    |(?:[Cc]alle|C/|[Aa]venida|Avda\.|[Pp]aseo|Carrer|Rua|Rúa|Via|Viale|Vicolo|Corso|Piazza|ul\.)(?: ${ROMANCE_NAME}){1,4},? (?:n[.º°]{1,2} ?)?${HOUSE}
    |(?:${NAME}(?:straße|strasse|str\.|weg|gasse|allee|platz|damm|straat|laan|gracht|plein|gatan|vägen|veien|vej|katu)
    |${NAME}[ -](?:Straße|Strasse|Str\.|Weg|Allee|Platz)) ?\d{1,3}[a-z]?
    |(?:[Pp]\.? ?[Oo]\.? [Bb](?:ox|OX)|Postfach|Postbus) \d{1,6}
    |(?:PSC|psc|Unit|unit|CMR) \d{3,5},? [Bb]ox \d{1,5}
    |(?:(?:USN?[SV]|USCGC|usn?[sv]|uscgc) \p{L}{2,20}\s{1,3})?(?:[ADF]PO A[AEP]|[adf]po a[aep]) \d{5}
    |${UK_POSTCODE}
    )(?![\p{L}\d])`;

/** The commonest forms, which must never hang on a model's guess. */
export const address: Rule = {
    hint: /\d/,
    pattern: ADDRESS,
    read(match, text) {
        const { start, end } = spanOf(match);
        // "In 2019 Wall Street", "the 2020 Supreme Court", "1 Google Drive folder", "Q3 2ND".
        const isYear =
            /^(?:19|20)\d\d\b/.test(match[0]) && /\b(?:in|the|since|a|by|of|\d,?) $/i.test(before(text, start, 8));
        const isOtherThing =
            /(?:Supreme|High|District) Court|(?:Google|Hard|USB|Flash) Drive|Milky Way|^Q\d \d|\d[GT]B$/i.test(
                match[0],
            );
        const isTitle =
            / (?:Dr|St)$/.test(match[0]) &&
            /^\d+,? (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|[AP]M)/.test(match[0]);
        return isYear || isOtherThing || isTitle
            ? []
            : [finding('ADDRESS', { start, end }, 'Written as a postal address')];
    },
};

const UNIT = String.raw`(?:[Aa]pt|APT|[Aa]partment|[Ss]uite|SUITE|[Ss]te|[Ff]lat|FLAT|[Uu]nit|[Ff]loor|[Bb]ox|Bldg|Room)\.? #?[A-Z]?\d{1,5}[A-Za-z]?|#\d{1,5}[A-Z]?`;
const PLACE = `${NAME}(?: (?:(?:upon|on|am|de|la|sur) )?${NAME}){0,2}`;
const GAP = String.raw`\.?(?:,? {1,4}|,?[ \r]{0,2}\n[ ,]{0,8}|,)`;
const LEADING = regex('u')`(?<![\p{L}\d.,:/-])(?:(?:${UNIT}),?\s|\d{1,5}[A-Za-z]? |(?:the )?corner of ){1,2}$`;
const LOWER_CASE_TOWN = String.raw`(?:\p{Ll}{3,20},? ){0,2}[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}`;
const TRAILING = regex('uy')`
    ${GAP}(?:${UNIT}|${LOWER_CASE_TOWN}
    |(?:${PLACE}${GAP}){0,3}(?:${UK_POSTCODE}|[A-Z]\d[A-Z] ?\d[A-Z]\d|\d{5}(?:-\d{4})?(?! \p{Lu})|[A-Z]{2,3} \d{4,5})
    |\d{4,5}(?: [A-Z]{2})? ${NAME}
    )(?![\p{L}\d]|[/.:-]\d)`;

/** A house or street with no number, and its village, before a postcode. */
const UNNUMBERED = regex('u')`
    (?:${NAME} ){1,3}(?:Cottage|House|Farm|Lodge|Barn|Rectory|Manor|${STREET_TYPES})(?:${GAP}${PLACE}){0,4}${GAP}$`;
const OPENS_WITH_POSTCODE = new RegExp(UK_POSTCODE, 'y');

const CROSS_STREET = regex('uy')`\.? (?:and|&) ${PLACE}(?<!\.)`;

/** Takes in the house number and flat before a street, and the town and postcode after it. */
export function wholeAddress(text: string, span: Span): Span {
    let { start } = span;
    if (matchAt(OPENS_WITH_POSTCODE, text, start)) start -= UNNUMBERED.exec(before(text, start, 80))?.[0].length ?? 0;
    start -= LEADING.exec(before(text, start, 30))?.[0].length ?? 0;
    let { end } = span;
    if (/^(?:the )?corner of /.test(text.slice(start, start + 14)))
        end += matchAt(CROSS_STREET, text, end)?.[0].length ?? 0;
    for (let parts = 0; parts < 4; parts++) end += matchAt(TRAILING, text, end)?.[0].length ?? 0;
    return { start, end };
}
