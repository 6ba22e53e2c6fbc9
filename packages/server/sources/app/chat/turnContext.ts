import type { CitedSource, Notice } from '@gateway/contract';
import { type Detection, discardOriginals, isRemoved, type MarkedText, markText, type Policy } from '@gateway/guard';
import { NO_SOURCES_RULE, passagesOutgoing, SOURCES_RULE } from '@/app/chat/promptWording';
import { emitStage, type Turn } from '@/app/chat/turnRun';
import type { TurnSetup } from '@/app/chat/turnSetup';
import type { PassageContent } from '@/app/knowledge/passagesCut';
import { passagesSearch } from '@/app/knowledge/passagesSearch';
import type { ScannedText } from '@/app/policy/lessonsIn';
import { Outgoing } from '@/app/policy/outgoing';
import type { Screening } from '@/app/policy/screening';
import type { Services } from '@/services';

type ContextText = ScannedText & Pick<PassageContent, 'margins'>;

/** What goes to the model beside the conversation: an assistant's instructions, and retrieved passages. */
export interface TurnContext {
    /** The instructions, then each passage's title and text. */
    texts: ContextText[];
    searching: boolean;
    sources: CitedSource[];
    notice: Notice | undefined;
}

export async function contextGather(
    services: Services,
    turn: Turn,
    { assistant, searching, choices }: TurnSetup,
    question: string,
): Promise<TurnContext> {
    if (!assistant && !searching) return { texts: [], searching, sources: [], notice: undefined };
    const { signal } = turn;
    if (searching) emitStage(turn, 'retrieving');
    const { passages, notice } = searching
        ? await passagesSearch(services, turn.actor, {
              question,
              useCompanyData: choices.useCompanyData,
              assistant,
              signal,
          })
        : { passages: [], notice: undefined };
    const unscanned = [assistant?.instructions ?? '', ...passages.map(({ title }) => title)];
    const detections = await services.scanner.scan(unscanned, { signal, cache: true });
    const scanned = (at: number): ScannedText => ({
        text: unscanned[at] as string,
        detections: detections[at] ?? [],
        author: 'other',
    });
    return {
        texts: [
            scanned(0),
            ...passages.flatMap((passage, at) => [scanned(at + 1), { ...passage, author: 'other' as const }]),
        ],
        searching,
        sources: passages.map(({ id, title }, at) => ({ index: at + 1, id, title })),
        notice,
    };
}

export interface ClearedContext {
    marked: MarkedText[];
    system: Outgoing;
    passages: Outgoing[];
}

/** Nobody is asked about these texts, so what would warn is masked and what would block is redacted. */
export function contextClear(
    { texts, searching, sources }: TurnContext,
    screening: Screening,
    policy: Policy,
): ClearedContext {
    const found = screening.findingsIn(texts, policy);
    const marked = screening.assign(
        texts.map((scanned, at) => {
            const findings = [...(found[at] ?? []), ...termsCutOff(scanned, policy)];
            return discardOriginals(markText(scanned.text, findings, policy), isRemoved);
        }),
    );
    const passages = sources.map((_, at) => ({
        title: marked[2 * at + 1] as MarkedText,
        content: marked[2 * at + 2] as MarkedText,
    }));
    const instructions = marked.slice(0, 1).map((text) => Outgoing.of(text, policy));
    const rules = searching ? [sources.length > 0 ? SOURCES_RULE : NO_SOURCES_RULE] : [];
    return {
        marked,
        system: Outgoing.paragraphs([...instructions, ...rules]),
        passages: passagesOutgoing(passages, policy),
    };
}

/** The pieces of custom terms that run over a passage's edges. */
function termsCutOff({ text, margins }: ContextText, policy: Policy): Detection[] {
    if (!margins) return [];
    const [before, after] = margins;
    return policy
        .findingsIn(before + text + after, [])
        .map((term) => ({ ...term, start: term.start - before.length, end: term.end - before.length }))
        .filter(({ start, end }) => (start < 0 && end > 0) || (start < text.length && end > text.length))
        .map((term) => ({ ...term, start: Math.max(term.start, 0), end: Math.min(term.end, text.length) }));
}
