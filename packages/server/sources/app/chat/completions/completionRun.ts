import { randomUUID } from 'node:crypto';
import type { CompletionRequest } from '@gateway/contract';
import { confirmWarnings, type Detection, type MarkedText, markText, type Policy } from '@gateway/guard';
import { type AuditEntry, auditCommit } from '@/app/audit/auditWrites';
import { completionFields, type Field, wantsJson } from '@/app/chat/completions/completionFields';
import { completionCandidates } from '@/app/chat/completions/completionModels';
import { type CompletionDelta, CompletionReply } from '@/app/chat/completions/completionReply';
import { apiTooLongFor } from '@/app/chat/contextWindow';
import { type Finish, replyGenerate } from '@/app/chat/replyGenerate';
import { whileRunning } from '@/app/chat/runningTurns';
import type { Actor } from '@/app/identity/actor';
import type { ScannedText } from '@/app/policy/lessonsIn';
import { Outgoing } from '@/app/policy/outgoing';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { Screening } from '@/app/policy/screening';
import { blockedMessage, type Verdict, verdictOn } from '@/app/policy/verdict';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

const AUTHORS: Record<string, ScannedText['author']> = { user: 'user', assistant: 'model' };

/** Where an API reply goes. */
export interface CompletionListener {
    dropped: AbortSignal;
    /** A model call begins, and any earlier deltas are void. */
    begin(modelId: string): void;
    receive(delta: CompletionDelta, signal: AbortSignal): Promise<void> | void;
    canBeginAgain(): boolean;
}

interface Screened {
    policy: Policy;
    marked: MarkedText[];
    verdict: Verdict;
    /** What was found outside the new messages, for the audit. */
    detail: string | undefined;
}

/** The API's way in: the app's turn, with nothing stored but the audit. */
export async function completionRun(
    services: Services,
    actor: Actor,
    request: CompletionRequest,
    isConfirmed: boolean,
    listener: CompletionListener,
): Promise<Finish> {
    const { fields, assemble } = completionFields(request);
    const models = await completionCandidates(
        services,
        actor,
        request,
        fields.findLast(({ role }) => role === 'user')?.view.text ?? '',
    );

    return whileRunning(services, randomUUID(), listener.dropped, async (signal) => {
        // Clients send the whole conversation every time, and the cache spares scanning it again.
        const detections = await services.scanner.scan(
            fields.map(({ view }) => view.text),
            { signal, cache: true },
        );
        const accepted = screen(fields, detections, await policyCurrent(services), isConfirmed);
        const audit = await admit(
            services,
            actor,
            accepted,
            isConfirmed,
            request.model === 'auto' ? null : request.model,
        );

        let toolNames = new Map<string, string>();
        let reply: CompletionReply | undefined;
        async function pass(delta: CompletionDelta | undefined): Promise<void> {
            if (delta) await listener.receive(delta, signal);
        }
        const finish = await replyGenerate(services, {
            actor,
            signal,
            models,
            audit,
            draft(model, policy) {
                const { marked } =
                    policy === accepted.policy ? accepted : screen(fields, detections, policy, isConfirmed);
                const cleared = fields.map(({ view, role }, at) =>
                    Outgoing.of(marked[at] as MarkedText, policy, {
                        view,
                        isSupplied: role !== undefined && role !== 'assistant',
                        isReply: role === 'assistant',
                    }),
                );
                // Some servers would cut it silently.
                if (cleared.reduce((sum, { tokens }) => sum + tokens, 0) > model.contextTokens)
                    return apiTooLongFor(model);
                const assembled = assemble(cleared);
                toolNames = assembled.toolNames;
                return assembled.draft;
            },
            writes: () => [],
            begin(model, { restorable }) {
                reply = new CompletionReply(restorable, toolNames, wantsJson(request));
                listener.begin(model.id);
            },
            receive: (deltas) => pass(reply?.push(deltas)),
            canBeginAgain: listener.canBeginAgain,
        });
        await pass(reply?.end());
        return finish;
    });
}

function screen(fields: Field[], detections: Detection[][], policy: Policy, isConfirmed: boolean): Screened {
    const screening = new Screening();
    const scanned = fields.map(
        ({ view, role }, at): ScannedText => ({
            text: view.text,
            detections: detections[at] ?? [],
            author: (role && AUTHORS[role]) ?? 'other',
        }),
    );
    const findings = screening.findingsIn(scanned, policy);
    const marked = fields.map(({ view }, at) => view.confine(markText(view.text, findings[at] ?? [], policy)));
    const isNew = (_: unknown, at: number): boolean => fields[at]?.isNew === true;
    const earlier = Object.entries(
        verdictOn([], findings.filter((found, at) => !isNew(found, at)).flat()).findingCounts,
    );
    return {
        policy,
        detail:
            earlier.length > 0
                ? `In system text, tools and history: ${earlier.map((count) => count.join(' ')).join(', ')}`
                : undefined,
        verdict: verdictOn(marked.filter(isNew), findings.filter(isNew).flat()),
        marked: screening.assign(
            marked.map((text, at) => (isConfirmed && isNew(text, at) ? confirmWarnings(text) : text)),
        ),
    };
}

/** The audit events of a request that may go on. One that may not is audited and refused here. */
async function admit(
    services: Services,
    actor: Actor,
    { verdict, detail }: Screened,
    isConfirmed: boolean,
    modelId: string | null,
): Promise<AuditEntry[]> {
    const { findingCounts, action, blockedFor, needsConfirmation } = verdict;
    const entry = { channel: 'api', modelId, findingCounts, action, detail, countsForAlerts: true } as const;
    if (blockedFor) {
        await auditCommit(services, actor, [{ ...entry, type: 'blocked' }]);
        throw new GatewayError(400, 'blocked', blockedMessage(blockedFor));
    }
    if (needsConfirmation && !isConfirmed) {
        await auditCommit(services, actor, [{ ...entry, type: 'warned' }]);
        const message = `The policy warns about this request, which holds ${Object.keys(findingCounts).join(', ')}. To send it anyway, add the header X-Confirm-Warnings: true.`;
        throw new GatewayError(400, 'confirmation_required', message);
    }
    const override: AuditEntry[] = needsConfirmation ? [{ ...entry, type: 'override', countsForAlerts: false }] : [];
    return [...override, { ...entry, type: 'prompt' }];
}
