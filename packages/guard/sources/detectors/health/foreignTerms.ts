// The model knows health terms in English only.
import { before, finding, matchAt, type Rule, regex, spanOf, tailOf } from '../rule';

const WORD_START = /\p{L}{0,30}$/u;
const WORD_END = /\p{L}{0,30}/uy;

/** Finds the whole of any word that holds one of `stems`. */
function byStem(type: 'CONDITION' | 'DRUG', stems: RegExp, reason: string): Rule {
    return {
        pattern: stems,
        read(match, text) {
            const { start, end } = spanOf(match);
            const head = WORD_START.exec(before(text, start, 30))?.[0] ?? '';
            const tail = matchAt(WORD_END, text, end)?.[0] ?? '';
            return [finding(type, { start: start - head.length, end: end + tail.length }, reason)];
        },
    };
}

/** Generic names end in their class's stem, which is nearly the same in every language. */
export const drugByStem = byStem(
    'DRUG',
    regex('g')`
        \B(?:[aiou]pril|olol|sartán|sartan|vastatin|cill?in|m[iy]cin|floxacin|azol|[uix]mab|tinib|azepam|oxetin|oxétin|formin|[aeé]parin
        |profen|profèn|trexat|xifen|xifèn|dipin|semid|sémid|xaban|cetamol|cétamol|ison(?<=(?:cort|redn)ison)|isolon|tiroxin|thyroxin|nsulin)[aeo]?\b`,
    'Ends like the name of a medicine',
);

export const conditionByStem = byStem(
    'CONDITION',
    regex('gi')`
        entzündung|insuffizienz|bluthochdruck|flimmern|infarkt|schlaganfall|krebs|demenz\b|schwanger(?:schaft)?\b
        |diab[eè]te|\basth?m[ae]\b|[eé]pilepsi[ae]|hipertensi|neumon[ií]a|pneumonie|cáncer|d[eé]mencia|démence|infarto|infarctus|embarazada
        |\Bitis\b|[cnl]émie\b|esquizofrenia|schizophr[eé]nie|\bvih\b`,
    'A condition, or a word built like one',
);

const ENDS_TERM = String.raw`(?:und|oder|seit|mit|in|im|am|bei|ist|hat|et|ou|depuis|avec|en|à|qui|que|y|o|e|desde|con|hace|por|para|pero|mais|aber)\s`;
const WORD = String.raw`(?!${ENDS_TERM})\p{L}[\p{L}\d'-]{1,40}`;

/** "Help me diagnose: …", `diagnostic: string`, "Diagnose: why…". A note's label has a capital. */
const ENGLISH_OR_CODE = /^diagnos(?:e|tic) ?:|: (?:[Tt]h(?:e|is)|[Mm]y|[Oo]ur|[Ww]h(?:y|at|en)|[Ii]t?|[Aa]n?) /;

export const statedForeignTerm: Rule = {
    pattern: regex('giu')`
        (?:leide[nt]? (?:an|unter) |erkrankt an |diagn(?:ose|ostic|óstico) ?: |(?:souffre|atteinte?|diagnostic) d(?:e |u |')
        |padec(?:e|ía) (?:de )?|diagnosticad[oa] (?:con|de) )
        (?!(?:une? )?(?:manque|défaut|retard))(?:(?:einer|einem|une?|una|la) )?(${WORD}(?: ${WORD}){0,2})`,
    read(match) {
        if (ENGLISH_OR_CODE.test(match[0])) return [];
        return [finding('CONDITION', tailOf(match, match[1] as string), 'Stated as a diagnosis or prescription')];
    },
};
