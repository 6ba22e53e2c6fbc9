import { z } from 'zod';
import { create } from 'zustand';
import { parseStored } from '@/storage/parseStored';
import { secureStorage } from '@/storage/secureStorage';

/** The id of the draft in a chat that has no conversation yet. */
export const NEW_CHAT_DRAFT = 'new';

const SAVE_DELAY_MS = 300;
const INDEX_KEY = 'drafts';
const indexSchema = z.object({ ownerId: z.string(), ids: z.array(z.string()) });
const keyOf = (id: string): string => `draft.${id}`;

const useDraftStore = create<{ ownerId: string | null; drafts: Record<string, string> }>(() => ({
    ownerId: null,
    drafts: {},
}));
const unsavedIds = new Set<string>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

export function useDraft(id: string): string {
    return useDraftStore((state) => state.drafts[id] ?? '');
}

export function getDraft(id: string): string {
    return useDraftStore.getState().drafts[id] ?? '';
}

/** Empty text removes the draft, and at once: a sent prompt shouldn't linger. */
export function setDraft(id: string, text: string): void {
    const { ownerId, drafts } = useDraftStore.getState();
    if (ownerId === null || text === getDraft(id)) return;
    const { [id]: _earlier, ...others } = drafts;
    useDraftStore.setState({ drafts: text ? { ...others, [id]: text } : others });
    unsavedIds.add(id);
    if (text) saveTimer ??= setTimeout(saveDrafts, SAVE_DELAY_MS);
    else void saveDrafts();
}

/** Writes the changed drafts now. One that can't be written stays in memory, and is tried again next time. */
export async function saveDrafts(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const { ownerId, drafts } = useDraftStore.getState();
    const ids = [...unsavedIds];
    unsavedIds.clear();
    if (ownerId === null || ids.length === 0) return;
    // A keychain can't be listed, so the index gains an id before its draft exists, and loses it after.
    const removals = ids.filter((id) => !drafts[id]).map((id) => secureStorage.remove(keyOf(id)));
    const index = secureStorage.write(INDEX_KEY, JSON.stringify({ ownerId, ids: Object.keys(drafts) }));
    const writes = ids.flatMap((id) => (drafts[id] ? [secureStorage.write(keyOf(id), drafts[id])] : []));
    await Promise.all([...removals, index, ...writes]).catch(() => {
        for (const id of ids) unsavedIds.add(id);
    });
}

async function readIndex(): Promise<z.infer<typeof indexSchema> | null> {
    return parseStored(await secureStorage.read(INDEX_KEY), indexSchema);
}

export async function wipeDrafts(): Promise<void> {
    unsavedIds.clear();
    useDraftStore.setState({ ownerId: null, drafts: {} });
    for (const id of (await readIndex())?.ids ?? []) await secureStorage.remove(keyOf(id));
    await secureStorage.remove(INDEX_KEY);
}

/** Loads a user's drafts. Those that someone else left behind are destroyed. */
export async function openDrafts(userId: string): Promise<void> {
    if (useDraftStore.getState().ownerId === userId) return;
    const index = await readIndex();
    const drafts: Record<string, string> = {};
    if (index?.ownerId === userId) {
        for (const id of index.ids) drafts[id] = (await secureStorage.read(keyOf(id))) ?? '';
    } else {
        await wipeDrafts();
    }
    useDraftStore.setState({ ownerId: userId, drafts });
}
