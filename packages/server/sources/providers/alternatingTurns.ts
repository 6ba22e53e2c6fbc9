import type { ModelMessage } from '@/app/policy/clearedRequest';

interface Turn {
    role: 'user' | 'assistant';
    text: string;
}

/**
 * For formats that take the system text apart, and refuse empty turns, two turns in a row from one side, or an
 * assistant's turn at either end.
 */
export function alternatingTurns(messages: readonly ModelMessage[]): { system: string; turns: Turn[] } {
    const system: string[] = [];
    const turns: Turn[] = [];
    for (const message of messages) {
        if (!/\S/.test(message.text)) continue;
        const role = message.role === 'assistant' ? 'assistant' : 'user';
        const last = turns.at(-1);
        if (message.role === 'system') system.push(message.text);
        else if (last?.role === role) last.text += `\n\n${message.text}`;
        else turns.push({ role, text: message.text });
    }
    if (turns[0]?.role !== 'user') turns.unshift({ role: 'user', text: 'Begin.' });
    if (turns.at(-1)?.role !== 'user') turns.push({ role: 'user', text: 'Continue.' });
    return { system: system.join('\n\n'), turns };
}
