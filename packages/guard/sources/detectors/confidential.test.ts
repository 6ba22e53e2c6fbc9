import { describe } from 'vitest';
import { detect } from '../detect';
import { silentTagger, testMarked } from './markedCases';

const cases = (table) => testMarked((text) => detect(text, silentTagger), table);

describe('marked material', () =>
    cases(`
        Summarise this:⏎⏎«CONFIDENTIAL CONFIDENTIAL⏎We will close the depot.⏎⏎Staff hear in June.»⏎⏎Please keep it short.
        Reword: «CONFIDENTIAL Confidential: we will close the depot.»
        «CONFIDENTIAL [Internal use only] Prices rise by a tenth»
        «CONFIDENTIAL *** PROPRIETARY AND CONFIDENTIAL ***⏎The blend is two parts rye.⏎END OF CONFIDENTIAL MATERIAL»⏎Lunch is at noon.
        Tidy this up:⏎«CONFIDENTIAL We will close the depot.⏎⏎Acme Confidential - do not distribute»
        «CONFIDENTIAL We will close the depot. This is confidential.»
        The following is «CONFIDENTIAL strictly confidential. We will close the depot.»
        Fix it⏎\`\`\`⏎// «CONFIDENTIAL Proprietary and confidential⏎rate = 7»⏎\`\`\`⏎It fails.
        «CONFIDENTIAL Invention disclosure: a hinge that cools itself.⏎⏎It has two chambers.»
        «CONFIDENTIAL CONFIDENTIAL The depot closes in June»
        «CONFIDENTIAL Streng vertraulich⏎Das Werk schließt im Juni.»
        «CONFIDENTIAL CONFIDENTIAL - we will buy the mill.» Summarise the above.
        «CONFIDENTIAL CONFIDENTIAL⏎We will close the depot.⏎⏎Please tell staff in June.»
        Trade secret: what is it?
        How do I keep confidential files safe, and is proprietary software worse?
        What does "CONFIDENTIAL" mean on a letter? Write an invention disclosure template.
        How should I store papers marked confidential?
        Confidential information is defined below. All Confidential Information (as listed) stays so.
        def split(): # (for internal use only)
        Open source or proprietary?
        This email is confidential and intended solely for the addressee.`));
