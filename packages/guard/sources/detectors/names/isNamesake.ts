import type { Span } from '../../normalise/view';
import { ORDINARY_NAME_WORDS, wordSet } from '../../terms/nameWords';
import { actsAsPerson } from '../../terms/usedAsName';
import { before, regex } from '../rule';

/** Software that is named like a person. */
const SOFTWARE = wordSet(`
    jenkins kafka cassandra travis hudson hugo jekyll gatsby django julia ada pascal haskell ruby erlang darwin
    loki thanos prometheus jaeger apollo athena aurora luigi maria mariadb jasmine cypress deno phoenix sinatra
    alexa siri cortana claude gemini bard watson bert roberta grafana kibana keras laravel kotlin redis jira`);
const ONLY_SOFTWARE = wordSet(`
    python java rust fortran matlab perl scala github gitlab circleci chatgpt gpt copilot postgres postgresql mysql
    mongodb dynamodb rabbitmq spark flink hadoop docker kubernetes terraform ansible flask rails kafka django grafana`);
const LIST_SIGN = String.raw`(?:, (?:and |or )?|/| (?:and|or|vs\.?|versus|to|(?:\w+er )?than) )`;
const LISTED_BEFORE = regex('i')`\b([a-z]{2,12})${LIST_SIGN}$`;
const LISTED_AFTER = regex('i')`^${LIST_SIGN}([a-z]{2,12})\b`;
const TOOL_BEFORE =
    /\b(?:in|using|via|apache|amazon|ibm|(?:install|configur|deploy|upgrad|restart|compil)(?:e|ed|ing)?|set(?:ting)? up) $/i;
const TOOL_AFTER = regex('i')`
    ^ (?:ci|api|sdk|(?:cluster|server|pipeline|job|plugin|topic|consumer|producer|broker|table|database|node|app|project|site
    |theme|template|model|script|function|program|skill|build|agent|instance|stream)s?|code|quer(?:y|ies)|outage|v?\d\.\d)\b`;
const ABOUT_SOFTWARE = regex('i')`
    \b(?:python|java\w*|typescript|sql|postgres\w*|mysql|mongo\w*|docker|kubernetes|k8s|aws|azure|git\w*|ci|api|sdk|apache|spark
    |(?:micro)?services|pipelines?|clusters?|databases?|servers?|deploy\w*|install\w*|configur\w+|migrat\w+|plugins?|frameworks?
    |librar(?:y|ies)|languages?|compil\w+|builds?|topics?|consumers?|brokers?|quer(?:y|ies)|apps?|code|scripts?|llms?|gpt\S*|chatgpt)\b`;

const EPONYMS = wordSet(`
    fibonacci bayes dijkstra fourier laplace euler gauss newton pascal taylor fermat riemann hilbert cauchy lagrange
    poisson bernoulli markov turing moore murphy ohm kepler hooke boyle coulomb faraday maxwell planck einstein bohr
    heisenberg schrödinger doppler avogadro kirchhoff pareto nash occam ockham conway amdahl metcalfe brooks goodhart
    benford zipf simpson pearson spearman fisher wilcoxon kruskal prim floyd bellman huffman hamming levenshtein
    collatz goldbach gödel cantor noether euclid pythagoras archimedes armstrong caesar gantt venn likert maslow
    porter sharpe gini kalman jaccard shannon nyquist krebs parkinson alzheimer crohn hodgkin huntington addison
    cushing graves hashimoto asperger tourette raynaud bell apgar`);
const NAMED_THING = regex('i')`
    ^(?:'s?)? (?:\w+ )?(?:theorem|laws?|algorithm|transform|equations?|razor|paradox|conjecture|lemma|constant|principle
    |distribution|sequence|series|numbers|formula|triangle|chain|test|coefficient|correlation|ratio|distance|coding|cipher|chart
    |diagram|scale|score|filter|effect|equilibrium|cycle|machine|hierarchy|forces|disease|syndrome|lymphoma|palsy)\b`;
/** These make an eponym of any name. "The Patel procedure" and "Patel's score" are a patient's. */
const ALWAYS_NAMED = /^(?:'s?)? (?:theorem|lemma|conjecture|paradox|triad)\b/i;
/** Names that are eponyms only before one word. */
const NAMED_TOOLS = regex('i')`
    ^(?:(?:wells|braden|waterlow|norton|morse|bishop|gleason|framingham|centor|ranson|alvarado|rankin|altman) (?:score|scale|criteria)
    |(?:barthel|charlson|herfindahl) index|(?:foley|hickman) (?:catheter|line)|(?:whipple|hartmann|fontan)(?:'s)? procedure
    |(?:babinski|homans?|romberg|kernig|tinel)(?:'s?)? sign|(?:tomlin|mareva) order|calderbank offer|ponzi scheme)\b`;

function isEponym(word: string, right: string): boolean {
    return (EPONYMS.has(word) && NAMED_THING.test(right)) || ALWAYS_NAMED.test(right) || NAMED_TOOLS.test(word + right);
}

/** Alone at the start of a message, these ask for a revision. */
const MANNERS = wordSet(`
    shorter longer briefer simpler plainer clearer warmer cooler softer firmer kinder gentler sharper tighter lighter
    stronger bolder punchier funnier friendlier casual formal shorten`);
const ENDS_REQUEST = /^(?:\W*$|,? (?:please|pls|and)\b)/i;

const LITERALS = wordSet('True False None Null null true false undefined NaN');
const OPENS_CLAUSE = /(?:^|[,;.!?] |\b(?:and|or|then|please|pls|to|you|we|i|will|can|not) )$/i;

/**
 * Whether a word that the model took for a name is something else here: "Kafka" among databases, "Moore's law",
 * "sue the vendor". Each takes both a known word and its context, so "Jenkins called" is still a person.
 */
export function isNamesake(text: string, span: Span): boolean {
    const found = text.slice(span.start, span.end);
    const words = found.toLowerCase().split(/, | and /);
    const [word = ''] = words;
    const [left, right] = [before(text, span.start, 100), text.slice(span.end, span.end + 100)];
    if (LITERALS.has(found)) return true;
    if (left.trim() === '' && words.every((one) => MANNERS.has(one)) && ENDS_REQUEST.test(right)) return true;
    if (!/\s/.test(found) && isEponym(word, right)) return true;
    if (found === word && ORDINARY_NAME_WORDS.has(word)) {
        return OPENS_CLAUSE.test(left) && /^ (?:the|an?|my|your|our|their|this|it|them)\b/.test(right);
    }
    if (!words.every((one) => SOFTWARE.has(one)) || actsAsPerson(text, span)) return false;
    if ((words.length > 1 && ABOUT_SOFTWARE.test(left + right)) || isListedWithSoftware(left, right)) return true;
    return TOOL_BEFORE.test(left) || TOOL_AFTER.test(right);
}

function isListedWithSoftware(left: string, right: string): boolean {
    const neighbours = [LISTED_BEFORE.exec(left)?.[1], LISTED_AFTER.exec(right)?.[1]].map(
        (word) => word?.toLowerCase() ?? '',
    );
    return neighbours.some(
        (word) => ONLY_SOFTWARE.has(word) || (SOFTWARE.has(word) && ABOUT_SOFTWARE.test(left + right)),
    );
}
