import { wordSet } from '../../terms/nameWords';
import { finding, type Rule, regex, spanOf, tailOf } from '../rule';

const ENDS_TERM = wordSet(`
    and or but so in on at by for from to with without after before since during when while which who that as if last this
    next today yesterday recently now again twice once daily every is was has had are were he she they i we it his her
    their my our please what how can could should would will ago earlier about of the a an some back until because`);

/** Whatever follows these words is a condition or a medicine, even one that the model has never seen. */
export const statedTerm: Rule = {
    pattern: regex('giu')`
        \b(?:diagnosed with|diagnosis of|(?:diagnosis|dx):|tested positive for|(prescribed))[ ]
        (?:(?:an?|the) )?([\p{L}\d][\p{L}\d'-]{0,40}(?: [\p{L}\d][\p{L}\d'-]{0,40}){0,4})`,
    read(match) {
        const phrase = match[2] as string;
        const words = phrase.split(' ');
        const stop = words.findIndex((word) => ENDS_TERM.has(word.toLowerCase()));
        const term = words
            .slice(0, match[1] ? Math.min(1, stop < 0 ? 1 : stop) : stop < 0 ? undefined : stop)
            .join(' ');
        if (!/\p{L}{2}/u.test(term)) return [];
        const { start } = tailOf(match, phrase);
        return [
            finding(
                match[1] ? 'DRUG' : 'CONDITION',
                { start, end: start + term.length },
                'Stated as a diagnosis or prescription',
            ),
        ];
    },
};

/** The shorthand of clinical notes, diagnosis codes, and states that are health data without being diseases. */
export const clinicalShorthand: Rule = {
    pattern: regex('g')`
        \b(?:HTN|T[12]DM|DM2|DMII|COPD|CHF|CKD|ESRD|GERD|GORD|AFib|Afib|N?STEMI|DVT|UTI|TIA|CVA|OSA|HLD|PTSD|ADHD|OCD|MDD|PCOS
        |IBS|IBD|HIV|AIDS|MRSA|NSCLC|htn|t[12]dm|copd|chf|ckd|gerd|afib|uti|ptsd|adhd|hiv
        |[Pp]regnant|[Mm]iscarriage|[Dd]iabetic|[Aa]sthmatic|[Ee]pileptic|[Aa]utistic|[Bb]ipolar|[Ss]uicidal|[Dd]eaf|(?<=\b(?:in|to|into) )rehab
        |[A-TV-Z]\d\d\.\d{1,3}[A-Z]?)\b`,
    read: (match) => [finding('CONDITION', spanOf(match), 'Clinical shorthand or a diagnosis code')],
};

export const dosedDrug: Rule = {
    hint: /\d ?(?:mg|mcg|μg|units|iu)\b/i,
    pattern: /\b[a-z]{5,30}(?= \d[\d.]{0,5} ?(?:mg|mcg|μg|units|iu)\b(?!\/d?l))/gi,
    read(match) {
        const isOrdinary =
            /(?:ed|ing|s|ly)$|^(?:about|after|under|above|below|every|until|dosage|total|another|sodium|contain|least)$/i.test(
                match[0],
            );
        return isOrdinary ? [] : [finding('DRUG', spanOf(match), 'A name followed by a dose')];
    },
};

export const INJURY = "Someone's injury";

export const injury: Rule = {
    pattern: regex('gi')`
        \b(?:broke|broken|sprained|fractured|dislocated|tore|twisted) (?:my|his|her) (?:left |right )?
        (?:ankle|arm|leg|wrist|hip|knee|foot|hand|back|neck|shoulder|elbow|ribs?|finger|toe|collarbone|jaw|nose|acl)\b`,
    read: (match) => [finding('CONDITION', spanOf(match), INJURY)],
};
