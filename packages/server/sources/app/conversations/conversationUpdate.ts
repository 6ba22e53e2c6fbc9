import type { Conversation, ConversationUpdate } from '@gateway/contract';
import { discardOriginals, isRemoved, markText } from '@gateway/guard';
import { and, eq } from 'drizzle-orm';
import { conversationOwned, ownedBy } from '@/app/conversations/conversationOwned';
import { conversationRead } from '@/app/conversations/conversationRead';
import { type TitleFields, titleFields } from '@/app/conversations/conversationTitle';
import type { Actor } from '@/app/identity/actor';
import { EMPTY_TEXT } from '@/app/messages/openMessage';
import { modelChosen } from '@/app/models/modelChosen';
import { modelsAllowed } from '@/app/models/modelsAllowed';
import { recentModelWrite } from '@/app/models/recentModels';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { screeningLoad } from '@/app/vault/lessons';
import { vaultRead } from '@/app/vault/vault';
import type { Services } from '@/services';
import { conversations } from '@/storage/schema';
import { writeTogether } from '@/storage/writeTogether';

export async function conversationUpdate(
    services: Services,
    actor: Actor,
    id: string,
    { title, ...choices }: ConversationUpdate,
): Promise<Conversation> {
    await conversationOwned(services, actor, id);
    if (choices.modelId) modelChosen(await modelsAllowed(services, actor), choices.modelId);
    const fields = {
        ...choices,
        ...(title !== undefined && { ...(await screenedTitle(services, id, title)), isTitled: true }),
    };
    if (Object.keys(fields).length > 0) {
        await writeTogether(services.db, [
            services.db
                .update(conversations)
                .set(fields)
                .where(and(eq(conversations.id, id), ownedBy(actor)))
                .getSQL(),
            choices.modelId ? recentModelWrite(actor, choices.modelId) : undefined,
        ]);
    }
    return conversationRead(services, actor, id);
}

/** A title never reaches a model, but it is stored and cached, so it is masked like a prompt. */
async function screenedTitle(services: Services, id: string, text: string): Promise<TitleFields> {
    const [[detections = []], policy, vault] = await Promise.all([
        services.scanner.scan([text]),
        policyCurrent(services),
        vaultRead(services, id),
    ]);
    const screening = await screeningLoad(services, id, vault);
    screening.book.reserve(vault.keys());
    const [findings = []] = screening.findingsIn([{ text, detections, author: 'user' }], policy);
    const [marked = EMPTY_TEXT] = screening.assign([discardOriginals(markText(text, findings, policy), isRemoved)]);
    return titleFields(services, id, marked, new Date());
}
