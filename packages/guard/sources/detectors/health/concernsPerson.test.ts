import { describe } from 'vitest';
import { detect } from '../../detect';
import { silentTagger, testMarked } from '../markedCases';

const KNOWN = {
    PERSON: /Ruth Ames|Parkinson/g,
    CONDITION: /lupus|asthma|migraines|cancer/g,
    DRUG: /warfarin|ibuprofen/g,
    PROCEDURE: /biopsy/g,
};

// Tags its few words wherever they stand, as the model does; the gate is what these tests are about.
const tagger = {
    ...silentTagger,
    tag: async (text) =>
        Object.entries(KNOWN).flatMap(([label, words]) =>
            [...text.matchAll(words)].map(({ 0: word, index }) => ({
                label,
                start: index,
                end: index + word.length,
                score: 1,
            })),
        ),
};
const cases = (table) => testMarked((text) => detect(text, tagger), table);

describe("a person's health", () =>
    cases(`
        He has «CONDITION lupus». Is «DRUG ibuprofen» safe with «DRUG warfarin»?
        «PERSON Ruth Ames» takes «DRUG warfarin» and needs a «PROCEDURE biopsy»
        I'm on «DRUG warfarin», what can I eat?
        I've had «CONDITION migraines» for years
        Can I run with my «CONDITION asthma»?
        My elderly father is recovering from «CONDITION cancer»
        Write to HR about «PERSON Ruth Ames»'s «CONDITION cancer» treatment
        A 54-year-old man with «CONDITION asthma»
        Pt hx: «CONDITION HTN», «CONDITION T2DM» («CONDITION E11.9»), on «DRUG zorvatan» 20 mg
        67F with «CONDITION asthma»
        Diagnosed with «CONDITION lupus» in May, and still tired
        She was diagnosed with «CONDITION stage 2 Quillfeather syndrome» last year
        The doctor put her on «DRUG warfarin»
        «PERSON Ruth Ames», ward 4, «CONDITION lupus»
        MRN «RECORD_ID 7730215» «CONDITION lupus»
        bed,diagnosis⏎4,«CONDITION broken wrist»
        Our employee is «CONDITION pregnant»
        Sie leidet an «CONDITION lupus»`));

describe('health as a topic', () =>
    cases(`
        What are the symptoms of lupus, and how is asthma diagnosed?
        Can I take ibuprofen with warfarin?
        How many people are diagnosed with cancer each year?
        What should a patient with asthma avoid?
        I have a question about lupus for my asthma essay
        I am writing a leaflet on migraines
        I need a summary of the guidelines for asthma
        They have approved a new cancer drug
        Taking ibuprofen with warfarin is risky, why?
        Explain asthma to a 5-year-old
        Write a patient leaflet on a biopsy in 12 pt type
        Ask «PERSON Ruth Ames» to order the asthma posters
        What is the usual dose of ibuprofen 200 mg?`));

describe('notes that name nobody', () =>
    cases(`
        82F «CONDITION UTI», confused
        Bay 3: «CONDITION asthma» overnight
        20M people have asthma`));

describe('German, French and Spanish', () =>
    cases(`
        Der Patient hat «CONDITION Bluthochdruck» und nimmt «DRUG Ramipril»
        Diagnose: «CONDITION Gürtelrose» seit Mai
        Ma mère est atteinte d'un «CONDITION zona ophtalmique» et prend de l'«DRUG amoxicilline»
        Mi madre padece «CONDITION artritis reumatoide» y toma «DRUG metotrexato»
        Wie erkennt man eine Lungenentzündung?
        Il est important de dépister le diabète tôt
        ¿Cuál es la dosis de ibuprofeno para la artritis?`));
