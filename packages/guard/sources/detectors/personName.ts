import { ORDINARY_NAME_WORDS, PARTICLES } from '../terms/nameWords';
import { labels } from './fields/field';
import { finding, type Rule, regex, tailOf } from './rule';

const WORD = String.raw`\p{Lu}[\p{L}'-]{0,30}\p{L}`;
const PARTICLE = `(?:${[...PARTICLES].filter((word) => word.length > 1).join('|')})`;
const withoutPossessive = (name: string): string => name.replace(/'s$/, '');

const OFFICES =
    /^(?:President|Président|Presidente|Chair|Speaker|Secretary|Justice|Judge|Juge|Juez|Minist|Prof|Dr\b|Doctor|Doktor|Pepper|Martens|Who|Right)/;

/** The word after a form of address is a name, however ordinary it looks: "Mr Page", "Frau Klein". */
export const titledName: Rule = {
    pattern: regex('gu')`
        (?<![\p{L}\d]|\p{Lu}\p{Ll}{1,20} (?=Dr))(?:Mr|Mrs|Ms|Mx|Dr|Prof|(?<!(?:[Dd]ie|[Dd]er|[Ee]iner?|[Jj]ede|[a-z]{3}en?) )Frau|Herrn?|Mme|Mlle|Sra?|Srta|Dra)\.?[ ]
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
