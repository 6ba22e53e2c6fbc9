import { ORDINARY_NAME_WORDS, PARTICLES } from '../../terms/nameWords';
import { labels } from '../fields/field';
import { before, finding, type Rule, regex, spanOf, tailOf } from '../rule';

const WORD = String.raw`\p{Lu}[\p{L}'-]{0,30}\p{L}`;
const PARTICLE = `(?:${[...PARTICLES].filter((word) => word.length > 1).join('|')})`;
const withoutPossessive = (name: string): string => name.replace(/'s$/, '');

const OFFICES =
    /^(?:President|Président|Presidente|Chair|Speaker|Secretary|Justice|Judge|Juge|Juez|Minist|Prof|Dr\b|Doctor|Doktor|Pepper|Martens|Who|Right)/;

/** The word after a form of address is a name, however ordinary it looks: "Mr Page", "Frau Klein". */
export const titledName: Rule = {
    pattern: regex('gu')`
        (?<![\p{L}\d]|\p{Lu}\p{Ll}{1,20} (?=Dr))(?:Mr|Mrs|MRS|Ms|Mx|Dr|Prof|(?<!(?:[Dd]ie|[Dd]er|[Ee]iner?|[Jj]ede|[a-z]{3}en?) )Frau|Herrn?|(?<=[\p{Ll},] )MM?(?=\.)|Mme|Mlle|Sra?|Sres|Srta|Dra)\.?[ ]
        ((?:\p{Lu}\. ?){0,3}(?:${PARTICLE} ){0,2}${WORD})`,
    read(match) {
        const name = match[1] as string;
        if (OFFICES.test(name)) return [];
        const { start } = tailOf(match, name);
        return [finding('PERSON', { start, end: start + withoutPossessive(name).length }, 'Follows a form of address')];
    },
};

const NAME_LABEL = labels`
    (?:first|last|full|given|family|middle|maiden|patient|employee|holder) name, surname, forename, next of kin,
    vorname, nachname, prénom, apellidos?`;

/** The value of a field that can only hold a name: `"last_name": "Brown"`. */
export const labelledName: Rule = {
    pattern: regex('giu')`
        ${NAME_LABEL}(?:["']? ?[:=] ?["'](?=[\p{L} .,'-]{2,60}["'])|>|\*{0,2}:\*{0,2}[ \t]{1,12}(?=[\p{L} .,'-]{2,40}(?:$|[\r\n;|])))
        (\p{L}[\p{L}'.-]{0,30}(?:,? \p{L}[\p{L}'.-]{0,30}){0,3})(?<=\p{L})`,
    read(match) {
        const name = match[1] as string;
        const isCode = /name|^(?:str|string|text|null|none|required|unknown|varchar)\b|\p{Ll}{2}\.\p{L}/iu.test(name);
        const isProse = name.split(' ').filter((word) => ORDINARY_NAME_WORDS.has(word)).length > 1;
        return isCode || isProse ? [] : [finding('PERSON', tailOf(match, name), 'Labelled as a name')];
    },
};

export const introducedName: Rule = {
    pattern: regex('gu')`
        \b(?:(?:[Mm]y|[Hh]is|[Hh]er) (?:(?:full|first|last|maiden|middle) )?(?:sur)?name(?: is| was|'s)
        |[Ii]ch heiße|[Mm]ein Name ist|[Jj]e m'appelle|[Mm]e llamo|[Mm]i nombre es|[Mm]i chiamo)[ ]
        (?!(?:Mrs?|Ms|Dr|Prof)\b)(${WORD}(?: (?:${PARTICLE} ){0,2}${WORD}){0,2})`,
    read: (match) => [finding('PERSON', tailOf(match, match[1] as string), 'Introduced as a name')],
};

const PERSON_NOUN =
    '(?:[Pp]atient|[Pp]t|[Cc]lient|[Ww]itness|[Aa]pplicant|témoin|requérante?|testigo|demandante|Zeuge|Zeugin)';

/** Notes and judgments name people by their initials, which still tell them apart to anyone who knows the case. */
export const initials: Rule = {
    pattern: regex('gu')`
        \b(?:(?:Mrs?|Ms|Mme|Mlle|M(?=\.)|Sra?|Herrn?|Frau)\.?|${PERSON_NOUN},?)[ ]
        (\p{Lu}(?:\.-?\p{Lu}){0,2})(?=\.(?!\p{L}))`,
    read: (match) => [finding('PERSON', tailOf(match, match[1] as string), "A person's initials")],
};

const GREETING = /\b(?:hi|hello|hey|dear|thanks|thank you|cheers|regards|best|sincerely)[,!]?\s{1,4}$/i;
const SPEAKS = /^ (?:sa(?:id|ys)|told|ask(?:ed|s)|wants|thinks|wrote|replied|phoned|emailed|(?:dis)?agree[ds])\b/;

/** Given names that the model nearly always reads as the word. */
export const everydayName: Rule = {
    pattern:
        /\b(?:Will|May|April|June|August|Hope|Faith|Joy|Dawn|Summer|Gift|Precious|Sunny|Ray|Bill|Grant|Mark|Art)\b/g,
    read(match, text) {
        const span = spanOf(match);
        const right = text.slice(span.end, span.end + 16);
        const isGreeted = GREETING.test(before(text, span.start, 16)) && /^ ?(?:$|[,.!:\r\n])/.test(right);
        return isGreeted || SPEAKS.test(right) ? [finding('PERSON', span, 'Greeted, signs or speaks')] : [];
    },
};
