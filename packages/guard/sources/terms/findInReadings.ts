import type { Detection } from '../detection';
import { readingsOf } from '../normalise/normalise';
import { dropNested } from './spans';

/** Runs `find` on each reading of `text`, and gives sorted offsets into `text` itself. */
export function findInReadings(text: string, find: (normalised: string) => Detection[]): Detection[] {
    const found = readingsOf(text).flatMap((view) =>
        find(view.text).map((one) => ({ ...one, ...view.toOriginal(one) })),
    );
    return dropNested(found, ({ category, type }) => category + type);
}
