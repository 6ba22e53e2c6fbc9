import type { Originals } from '@gateway/contract';
import type { Actor } from '@/app/identity/actor';
import { messageOwned } from '@/app/messages/messageOwned';
import { messagesOpen } from '@/app/messages/messagesOpen';
import type { Services } from '@/services';

export async function messageOriginals(services: Services, actor: Actor, id: string): Promise<Originals> {
    const [message] = await messagesOpen(services, [await messageOwned(services, actor, id)]);
    const entries = (message?.parts ?? []).flatMap(({ text, marks }) =>
        marks.flatMap(({ placeholder, lost, start, end }) =>
            placeholder && !lost ? [[placeholder, text.slice(start, end)]] : [],
        ),
    );
    return { originals: Object.fromEntries(entries) };
}
