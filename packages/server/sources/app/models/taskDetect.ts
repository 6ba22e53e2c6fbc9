import type { Task } from '@gateway/contract';

/** People put the request before or after what they paste, so only the two ends are read. */
const END_CHARS = 600;

const CODE_SYNTAX =
    /```|=>|\b(def|function|fn|func) \w{1,60} ?\(|\b(const|let|var) \w{1,60} ?=|#include ?<|\b[A-Z]\w{1,40}(Error|Exception)\b|\bSELECT\b.{1,200}\bFROM\b|[;{}]\s{0,8}\n.{0,200}[;{}]\s{0,8}(\n|$)/;
const CODE_WORDS =
    /\b(python|(java|type)script|java|golang|kotlin|php|sql|bash|powershell|regexp?|regular expression|html|css|json|yaml|dockerfile|refactor\w*|debug\w*|compiler?|stack ?trace|traceback|unit tests?|source code|(in|with|using) (rust|swift|ruby))\b|\bc(\+\+|#)/i;
const CODE_REQUEST =
    /\b(write|fix|review|explain|implement|generate|optimi[sz]e|show me|give me)\b[^.?!\n]{0,30}\b(?<!(dress|zip|post|postal|area|billing|tax|discount|diagnosis|call|sales|video) )(code(?! of)|function(?! of)|script(?! for (a|the|my|our) (call|video|talk))|algorithm|bug)\b/i;
const SUMMARISING =
    /\b(summari[sz](e|ing|ation)|summary|sum (it |this |that )?up|tl;?dr|recap|condense|shorten|gist|key (points|takeaways)|main (points|ideas))\b/i;
const SEARCH =
    /\b(search|look (it |this )?up|find (me|the|all|any|our|out)|where (is|are|can i find)|our \w{0,30} ?(policy|handbook|procedure|guidelines?)|latest (news|version|figures)|who (owns|wrote|is responsible))\b/i;

/** `searching` is true when the turn draws on company data. */
export function taskDetect(prompt: string, searching: boolean): Task {
    const ends = prompt.length > 2 * END_CHARS ? `${prompt.slice(0, END_CHARS)}\n${prompt.slice(-END_CHARS)}` : prompt;
    if (CODE_SYNTAX.test(ends) || CODE_REQUEST.test(ends)) return 'code';
    if (SUMMARISING.test(ends)) return 'summarising';
    if (CODE_WORDS.test(ends)) return 'code';
    return searching || SEARCH.test(ends) ? 'search' : 'general';
}
