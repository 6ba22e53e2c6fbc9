import { randomUUID } from 'node:crypto';
import type { ChatRequest } from '@gateway/contract';
import { markText } from '@gateway/guard';
import { sql } from 'drizzle-orm';
import { inputRoom, tooLongFor } from '@/app/chat/contextWindow';
import { memoryTake, promptPosition } from '@/app/chat/conversationMemory';
import { promptSettle } from '@/app/chat/promptSettle';
import { type ChatListener, type LastEvent, turnHold, turnStream } from '@/app/chat/turnRun';
import { turnSetup } from '@/app/chat/turnSetup';
import { filesForPrompt } from '@/app/files/filesForPrompt';
import type { Actor } from '@/app/identity/actor';
import { messageInsertWrites } from '@/app/messages/messageWrites';
import type { StoredModel } from '@/app/models/modelsAllowed';
import { estimateTokens } from '@/app/policy/outgoing';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { refuseLongPrompt } from '@/app/policy/refuseLongPrompt';
import { verdictOn } from '@/app/policy/verdict';
import { lessonsWrite } from '@/app/vault/lessons';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { submissions } from '@/storage/schema';
import { insertRows } from '@/storage/writeTogether';

/** A new prompt: authorise, scan, decide. Nothing is stored or sent unless all of it was scanned. */
export async function chatSend(
    services: Services,
    actor: Actor,
    request: ChatRequest,
    listener: ChatListener,
): Promise<LastEvent> {
    const { conversationId, text, requestId } = request;
    const fileIds = [...new Set(request.fileIds)];
    refuseLongPrompt(text);
    if (text.trim() === '' && fileIds.length === 0) throw badInput('text: write a message or attach a file');
    const [setup, files] = await Promise.all([
        turnSetup(services, actor, request, text),
        fileIds.length > 0 ? filesForPrompt(services, actor, fileIds) : [],
    ]);
    const texts = [text, ...files.flatMap((file) => [file.name, file.text])];
    refuseWhatCannotFit(texts, setup.models);

    const messageId = randomUUID();
    return turnHold(services, actor, { conversationId, messageId, requestId }, listener, (turn) =>
        turnStream(services, turn, async () => {
            const position = promptPosition(turn);
            const scanning = services.scanner.scan(texts, { signal: turn.signal });
            const remembering = memoryTake(services, turn, position);
            // Neither may still be running when the turn ends.
            await Promise.allSettled([scanning, remembering]);
            const [detections, memory] = await Promise.all([scanning, remembering]);
            const policy = await policyCurrent(services);
            const scanned = texts.map((part, at) => ({
                text: part,
                detections: detections[at] ?? [],
                author: 'user' as const,
            }));
            const findings = memory.screening.findingsIn(scanned, policy);
            const taught = memory.screening.takeLessons();
            const parts = texts.map((part, at) => markText(part, findings[at] ?? [], policy));
            return promptSettle(services, turn, {
                prompt: { id: messageId, role: 'user', position, createdAt: new Date(), parts, fileIds },
                policy,
                verdict: verdictOn(parts, findings.flat()),
                setup,
                memory,
                sending: ['prompt'],
                countsForAlerts: true,
                store: async (prompt, fields) => [
                    ...messageInsertWrites(services, turn, prompt, fields),
                    prompt.status === 'blocked' ? undefined : lessonsWrite(services, turn, prompt, taught),
                    insertRows(submissions, [{ messageId, conversationId, requestId: requestId ?? null }]),
                    turn.revision > 1
                        ? sql`delete from messages where conversation_id = ${conversationId} and status = 'pending'`
                        : undefined,
                ],
            });
        }),
    );
}

/** Spares the scanner a document that no model could take. */
function refuseWhatCannotFit(texts: string[], models: StoredModel[]): void {
    const largest = models.reduce((a, b) => (b.contextTokens > a.contextTokens ? b : a));
    if (texts.reduce((tokens, text) => tokens + estimateTokens(text), 0) > inputRoom(largest))
        throw tooLongFor(largest);
}
