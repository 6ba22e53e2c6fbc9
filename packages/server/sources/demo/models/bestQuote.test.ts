import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { SAMPLE_FOLDER } from '@/connectors/openConnector';
import { bestQuote } from './bestQuote';

const sources = readdirSync(SAMPLE_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.md'))
    .map(
        (path, at) =>
            `<source number="${at + 1}" title="${basename(path)}">\n${readFileSync(join(SAMPLE_FOLDER, path), 'utf8')}\n</source>`,
    )
    .join('\n');

test.each([
    ['Who approves a 20% discount?', 'regional sales lead'],
    ['Who approves a 30% discount?', 'goes to the deal desk'],
    ['Can I give a 5% discount?', 'without approval'],
    ['What is our discount policy?', 'up to 10%'],
    ['Who runs the deal desk?', 'Marta'],
    ['Do discounts apply to training fees?', 'never apply'],
    ['What is the hotel limit?', 'Hotel, per night: limit 160 euros.'],
    ['How much can I spend on meals?', '55 euros'],
    ['What is the mileage rate?', '0.38 euros'],
    ['How long do I have to submit expenses?', 'within 30 days'],
    ['Who approves exceptions to the expense policy?', 'financial controller'],
    ["What is next year's operating budget?", '12.6 million'],
    ['How much of the budget goes to marketing?', '1.4 million'],
    ['When should I start a renewal?', '120 days'],
    ['When do I send the renewal quote?', '90 days'],
    ['What is the standard price rise at renewal?', '4%'],
])('%s', (question, answer) => {
    expect(bestQuote(question, sources)?.sentence).toContain(answer);
});
