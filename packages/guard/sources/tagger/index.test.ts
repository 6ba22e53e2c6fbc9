import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { loadTagger } from './index';

const tagger = await loadTagger(fileURLToPath(new URL('../../model', import.meta.url)));

async function found(text, ...labels) {
    const spans = await tagger.tag(text);
    return spans.filter(({ label }) => labels.includes(label)).map(({ start, end }) => text.slice(start, end));
}

describe('names', () => {
    it.each([
        ['an instruction', 'Email Jane Roe about the audit', ['Jane Roe']],
        ['a title', 'Please copy in Dr. Helga Brandtner.', ['Helga Brandtner']],
        ['lower case', 'can u ask devraj pillay if he is free', ['devraj pillay']],
        ['capitals', 'SEND THE FORM TO MARTA KOWALCZYK TODAY', ['MARTA KOWALCZYK']],
        ['the surname first', 'Employee: ABERNATHY, COLM', ['ABERNATHY, COLM']],
        [
            'particles',
            'We hired Joris van den Heuvel and Amal bint Rashid.',
            ['Joris van den Heuvel', 'Amal bint Rashid'],
        ],
        ['initials', 'The report was signed by T. R. Halloran.', ['T. R. Halloran']],
        ['other traditions', 'Invite Oluwaseun Adeyemi and Phạm Văn Khoa', ['Oluwaseun Adeyemi', 'Phạm Văn Khoa']],
        [
            'a table',
            'id,owner,team\n1,Freya Lindqvist,Legal\n2,Tomás Ibarra,Sales',
            ['Freya Lindqvist', 'Tomás Ibarra'],
        ],
        ['JSON', '{"assignee":"Noor Haddad","status":"open"}', ['Noor Haddad']],
        ['code', 'const owner = "Callum Prewitt"; // set at start', ['Callum Prewitt']],
        ['a file name', 'peter_walsh_review.txt', ['peter_walsh']],
        ['a clinical note', 'Pt Edna Marchbanks 81F c/o SOB, d/w Dr Rao', ['Edna Marchbanks', 'Rao']],
        ['a typed placeholder', 'Replace [PERSON_1] with Imogen Tull', ['Imogen Tull']],
        ['emoji', '👍🏽 thanks Rukmini Iyer!', ['Rukmini Iyer']],
        ['a word after it', 'Can you send Anika the slides?', ['Anika']],
        ['another script', 'Please forward this to 王伟 today', ['王伟']],
        ['German', 'Herr Jürgen Obermaier hat die Lieferung abgelehnt.', ['Jürgen Obermaier']],
        ['French', 'Le dossier a été remis à Mme Aurélie Fontanel hier.', ['Aurélie Fontanel']],
        ['Spanish', 'La reunión con el Sr. Íñigo Ruiz Olmedo es mañana.', ['Íñigo Ruiz Olmedo']],
    ])('are found with %s', async (_, text, names) => {
        expect(await found(text, 'PERSON')).toEqual(names);
    });

    it.each([
        '',
        ' \n ',
        'Will you grant me leave in June and mark it on the rota?',
        'Should we move the Django app from Heroku to Azure?',
        "Use Bayes' theorem and a Fourier transform to solve it",
        'def total(items):\n    return sum(item.price for item in items)',
        'A train covers 120 km in 1.5 hours. What is its speed?',
        'Borrower shall repay each Advance to Lender on the Maturity Date.',
        'Dear [PERSON_1], please call [PERSON_12].',
        '请帮我写一封关于预算的邮件',
        'اكتب رسالة عن الميزانية',
    ])('are not found in %j', async (text) => {
        expect(await found(text, 'PERSON', 'ADDRESS')).toEqual([]);
    });
});

it.each([
    ['Deliver to 18 Larchfield Avenue, Leeds LS8 2JT by Friday', '18 Larchfield Avenue, Leeds LS8 2JT'],
    ['Ich wohne in der Lindenallee 7, 50674 Köln.', 'Lindenallee 7, 50674 Köln'],
    ['Address:\n905 Quarry Ridge Dr Apt 4\nDayton, OH 45402', '905 Quarry Ridge Dr Apt 4\nDayton, OH 45402'],
])('finds the whole address in %j', async (text, address) => {
    expect(await found(text, 'ADDRESS')).toEqual([address]);
});

it('tells conditions, medicines and procedures apart', async () => {
    const text = 'He has atrial fibrillation, takes dabigatran and had a colonoscopy in May.';
    expect(await found(text, 'CONDITION')).toEqual(['atrial fibrillation']);
    expect(await found(text, 'DRUG')).toEqual(['dabigatran']);
    expect(await found(text, 'PROCEDURE')).toEqual(['colonoscopy']);
});

describe('long text', () => {
    it('loses no name, wherever the windows are cut', async () => {
        const lines = Array.from({ length: 600 }, (_, n) => `It was ${'very '.repeat(n % 7)}late, so ask Wanda Okoro.`);
        expect(await found(lines.join(' '), 'PERSON')).toEqual(lines.map(() => 'Wanda Okoro'));
    });

    it.each(['x', '7', '-', 'a1', 'aB', '\u0301', '\ud83d', '[A_'])(
        'finds a name after a long run of %j',
        async (unit) => {
            expect(await found(`${unit.repeat(3000)}\nRegards, Wanda Okoro`, 'PERSON')).toContain('Wanda Okoro');
        },
    );
});

it('knows which names are also ordinary words', () => {
    const words = ['will', 'Grant', 'mark', 'ROSE', 'jane', 'Okoro', 'peter'];
    expect(words.filter(tagger.isOrdinaryWord)).toEqual(['will', 'Grant', 'mark', 'ROSE']);
});
