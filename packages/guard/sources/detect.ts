import type { Detection } from './detection';
import { RULES } from './detectors';
import { finding, type Pause, runRules } from './detectors/rule';
import { tagInSlices } from './detectors/tagInSlices';
import { normalise } from './normalise/normalise';
import type { Tagger } from './tagger/types';
import { dropNested } from './terms/spans';

export async function detect(text: string, tagger: Tagger, pause: Pause = () => undefined): Promise<Detection[]> {
    const view = normalise(text);
    const found = await runRules(RULES, view.text, pause);
    for (const span of await tagInSlices(view.text, tagger, pause)) found.push(finding(span.label, span, 'Model'));
    return dropNested(found, () => '').map((one) => ({ ...one, ...view.toOriginal(one) }));
}
