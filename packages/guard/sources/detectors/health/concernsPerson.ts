import type { Detection } from '../../detection';
import { countUpTo } from '../../normalise/view';
import { IN_COLUMN } from '../fields/columns';
import { type Pause, regex } from '../rule';
import { INJURY } from './healthTerms';

const RELATIVE = `(?:wife|husband|partner|mother|father|mum|mom|dad|son|daughter|child|kid|baby|toddler|brother|sister|aunt|uncle|cousin|niece|nephew|grand\\w{2,8}|friend|boyfriend|girlfriend|colleague|coworker|boss|manager|neighbou?r|employee|client|customer|resident|student|tenant|patient|member|claimant|applicant)`;
const FOREIGN_RELATIVE = `(?:mutter|vater|sohn|tochter|frau|mann|kind|mère|père|fils|fille|femme|mari|madre|padre|hij[oa]|espos[oa]|mujer|marido)`;
/** Names are replaced by this sign before the patterns run. */
const NAMED = '§';

/** Wording that belongs to an account of one person's care, wherever in the text it stands. */
const CASE_NOTE = regex('i')`
    \b(?<!(?:to|for|like|am|'m) an? )(?:\d{1,3}|[a-z]{3,9})[ -](?:year|yr|month|week|day)s?[ -]old\b(?! (?:\w+ ){0,2}(?:rats|mice|house|car|company|building|laptop|code))
    |\b\d{1,3} ?(?:yo|y/o|y\.o\.)(?: ?[mf])?\b|\b\d\d ?[mf],? (?:with|w/|c/o|presents|pmh|hx)
    |(?:^|\n)(?:\d\d[mf],? (?!(?:people|adults|patients|americans|users|cases|doses)\b)|(?:bed|bay) \d{1,3}[a-d]? ?[:,-])
    |\b(?:(?:der|die|unsere?|meine?) patient(?:in)?|(?:le|la|notre|mon|ma) patiente?|(?:el|la|mi) paciente)\b|\bdiagn(?:ose|ostic|óstico) ?:
    |\b(?:(?<!\d ?)pt|pmhx?|hx|dx|hpi|c/o|s/p|h/o|r/o)\b(?![.=(]\w)
    |\b(?:chief complaint|discharge summary|past medical history|on admission|case report|we (?:report|describe|present) (?:a|the|two|three) (?:\w+ )?(?:case|patient))
    |\b(?:patient|diagnos[ie]s|medications?|meds|allergies|assessment|rx)["*]{0,2} ?:
    |\b(?:the|this|our|my) patient(?:'s)? (?!(?:safety|portal|education|leaflet|information|population|experience|should|can|may|must)\b)
    |(?:^|[.!?\n] ?)patient (?:is|was|has|had|reports|denies|presents|presented|takes|complains|with|on|${NAMED})`;

const SUBJECT = `(?:\\b(?:i|he|she|they(?= (?:take|suffer|were diag))|(?:my|our|his|her|their|your|the|this|an?) (?:\\w+ )?${RELATIVE}|${RELATIVE}(?= (?:has|is|was))|(?:bed|bay|room) \\d{1,3}|(?:meine?|mon|ma|mi) ${FOREIGN_RELATIVE}|ich|er|sie|il|elle|je|ella|él)|${NAMED})`;
const HAS = `(?:(?:'ve|'s)(?: got| had)?|'m|have|has|had|got|am|is|was|are|take|takes|took|taking|uses?|using|needs?|gets?|started|starts|stopped|began|developed|caught|contracted|suffer\\w*|struggl\\w+|liv\\w+ with|battl\\w+|fighting|underwent|undergo\\w*|receiv\\w+|report\\w*|present\\w*|complain\\w*|recover\\w+|died|tested|feels?|experienc\\w+|manages|relapsed|survived|been|on|hat|habe|nimmt|leidet|souffre|prend|a|est atteinte?|ist(?= (?:schwanger|an))|wurde|fue|está|sufre|tiene|toma|padece)`;
/** Someone has, takes or undergoes the term that follows. */
const SOMEONE_HAS = regex(
    'i',
)`${SUBJECT}(?:,? (?:who|also|now|still|just|recently|currently|already|never|may|might|will|has|was)){0,3} ?${HAS}\b([^.?!\n]{0,60})$`;
/** …unless what they have is an essay or a question about it. */
const AS_A_TOPIC = regex('i')`
    \b(?:question|essay|paper|article|report on|presentation|poster|leaflet|lecture|exam|class|course|project|blog|book|story|thesis
    |about|writ\w+|research\w*|stud\w+|read\w*|learn\w*|teach\w*|curious|wonder\w*|interested|know|understand|explain|heard|list|information|summary|overview|guidelines?|definition|description|facts|discover\w*|invent\w+)\b`;
const HYPOTHETICAL = /\b(?:can|could|should|do|would|if|when|whether) (?:i|they|a \w+)\b[^.?!\n]*$/i;
const OWNS = regex('i')`(?:\b(?:my|his|her)|(?:${NAMED}|\b(?:my|our|his|her|the) ${RELATIVE})'s?) ((?:[\w-]+ ){0,2})$`;
const CARE = regex('i')`
    \b(?:diagnos(?:ed|is)|prescri(?:bed|ption)|admitted|hospitali[sz]ed|discharged|treated|referred|scheduled|booked|sick|leave|off work|refill
    |allergic|positive|symptoms|history|suffers?|dose|surgery|results?|appointment|doctor|gp|put|gave|give|start|diagnostiziert|diagnostiquée?|diagnosticad[oa])\b`;
const SOMEONE = regex(
    'i',
)`${NAMED}|\b(?:he|she|him|his|her|(?:my|our) (?:\w+ )?(?:${RELATIVE}|doctor|gp|\w+ologist|therapist))\b`;
/** A note's clipped sentence: "Diagnosed with lupus in May." */
const CLIPPED =
    /^\W*(?:(?:recently|just|newly|was|currently) )?(?:diagnosed with|prescribed|admitted (?:with|for)|tested positive|(?:presents|presented) with|taking|history of|allergic to)\b/i;

const REACH = 120;

/** The term's sentence, up to `REACH` on each side, with every name replaced by one sign. */
function sentenceAround(text: string, term: Detection, names: Detection[], nameEnds: number[]): [string, string] {
    const masked = (from: number, to: number): string => {
        let [result, at] = ['', from];
        for (let next = countUpTo(nameEnds, from); (names[next]?.start ?? to) < to; next++) {
            const name = names[next] as Detection;
            result += text.slice(at, Math.max(at, name.start)) + NAMED;
            at = name.end;
        }
        return result + text.slice(at, Math.max(at, to));
    };
    const sentenceBreak = /(?<!\b(?:Mr|Mrs|Ms|Dr))[.?!]\s|\n\s*\n/;
    const left =
        masked(Math.max(0, term.start - REACH), term.start)
            .split(sentenceBreak)
            .at(-1) ?? '';
    return [left, masked(term.end, term.end + REACH).split(sentenceBreak)[0] ?? ''];
}

function isSomeones(left: string, right: string): boolean {
    const has = SOMEONE_HAS.exec(left);
    if (has && !AS_A_TOPIC.test(has[1] ?? '') && !HYPOTHETICAL.test(left)) return true;
    const owns = OWNS.exec(left);
    if (owns && !AS_A_TOPIC.test(`${owns[1]} ${right.slice(0, 16)}`)) return true;
    if (CLIPPED.test(left) && !/^[^,]*\b(?:is|are|can|could|causes?)\b/.test(left + right)) return true;
    // A row or a list item that pairs a name with a term.
    if (/§[^.?!\n]{0,40}(?:[,;|\t:(]| [—-]) ?"?$/.test(left) && !AS_A_TOPIC.test(left)) return true;
    const sentence = `${left} ${right}`;
    return (
        SOMEONE.test(sentence) &&
        CARE.test(sentence) &&
        !AS_A_TOPIC.test(left.slice(-40).replace(/about (?:his|her|§)/, ''))
    );
}

/** Whether a text with these health `terms` is about somebody's health, rather than health as a topic. */
export async function concernsPerson(
    text: string,
    terms: Detection[],
    others: Detection[],
    pause: Pause,
): Promise<boolean> {
    if (terms.length === 0) return false;
    if (CASE_NOTE.test(text) || terms.some(({ reason }) => reason === INJURY || reason.startsWith(IN_COLUMN)))
        return true;
    if (others.some(({ category, type }) => category === 'PHI' || type === 'BIRTH_DATE')) return true;
    const names = others.filter(({ type }) => type === 'PERSON');
    const nameEnds = names.map(({ end }) => end);
    for (const term of terms) {
        if (isSomeones(...sentenceAround(text, term, names, nameEnds))) return true;
        await pause();
    }
    return false;
}
