import { describe } from 'vitest';
import { detect } from '../../detect';
import { testMarked } from '../markedCases';

// A model that is too eager about some words and stops short on others.
const GUESSES =
    /Ida Lund(?:, | met )Bo Holm|Jenkins|Kafka|Cassandra|Julia|Moore|\bsue\b|False|Ruth(?: Ames)?|Hoek|Halifax/g;
const tagger = {
    tag: async (text) =>
        [...text.matchAll(GUESSES)].map(({ 0: word, index }) => ({
            label: 'PERSON',
            start: index,
            end: index + word.length,
            score: 1,
        })),
    isOrdinaryWord: (word) => ['near', 'support', 'met'].includes(word),
};
const cases = (table) => testMarked((text) => detect(text, tagger), table);

describe('namesakes', () =>
    cases(`
        Should our services use Kafka or Cassandra, and is Julia faster than Python?
        My Jenkins pipeline returns False
        Explain Moore's law, then sue the vendor
        «PERSON Jenkins» called about the Kafka cluster
        «PERSON Cassandra» is fixing the server, and «PERSON Julia» is our Python developer
        «PERSON Moore»'s invoice went to «PERSON sue» today`));

describe('whole names', () =>
    cases(`
        «PERSON Ruth Near» wrote, so tell «PERSON Near» that we are near
        «PERSON Ida Lund» met «PERSON Bo Holm»; thank «PERSON Ida Lund», «PERSON Bo Holm»
        «PERSON Ruth Ames» Support and «PERSON Ruth» Friday
        «PERSON P. van der Hoek», «PERSON Lord Halifax» and «PERSON Ruth "Red" Ames-Quill»`));

describe('everyday words as names', () =>
    cases(`
        «PERSON Will» said yes, but «PERSON April» disagrees
        It is attached.⏎⏎Thanks,⏎«PERSON Hope»
        Hi, Hope you are well. May I ask about the Bill, which says otherwise?`));
