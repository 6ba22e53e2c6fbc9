import { expect, test } from 'vitest';
import { scriptedReply } from './scriptedReply';

test('drafts an email to the person named', () => {
    const reply = scriptedReply('Email [PERSON_1] about the audit', 'Keep placeholders such as [PERSON_9].');
    expect(reply).toContain('**Subject:** The audit\n\nDear [PERSON_1],');
    expect(reply).not.toContain('[PERSON_9]');
});

test.each(['Email', 'Summarise:', 'Make a table of', 'Write code for', 'Who are'])(
    'uses each placeholder after "%s"',
    (start) => {
        const placeholders = ['[PERSON_1]', '[PERSON_2]', '[GOV_ID_1]', '[EMAIL_12]'];
        const reply = scriptedReply(`${start} ${placeholders.join(', ')}`, '');
        for (const placeholder of placeholders) expect(reply).toContain(placeholder);
    },
);

test.each(['Show me some code', 'Give me a table', 'Write a Python function'])(
    'answers "%s" with code and a table',
    (prompt) => {
        expect(scriptedReply(prompt, '')).toMatch(/```typescript\n.{90,}\n[^`]+```\n[^|]+\|.{80,}\n\|---/);
    },
);

test('quotes and cites the sentence that answers the question', () => {
    const sources = `<source number="1" title="Leave">Staff get 25 days of leave. Ask your manager.</source>
<source number="2" title="Travel"># Hotel limit\nBook trains early. The limit for a hotel is 140 euros a night. Keep receipts.</source>`;
    expect(scriptedReply(`${sources}\n\nWhat is the hotel limit?`, '')).toContain(
        '> The limit for a hotel is 140 euros a night. [2]',
    );
});

test('tells an attachment from the request', () => {
    const reply = scriptedReply(
        '<attachment name="a.txt">\n[PERSON_1] keeps the table.\n</attachment>\n\nWhat is this?',
        '',
    );
    expect(reply).toMatch(/\n- \[PERSON_1\] keeps the table\.$/);
});
