import { type Detection, KnownValues } from '@gateway/guard';
import { type KnownValue, type ScannedText, valueKey } from '@/app/policy/lessonsIn';

/** Values to catch again, and how far each is followed. */
export class LearnedValues {
    private readonly keys = new Set<string>();
    private readonly unindexed: KnownValue[] = [];
    private readonly raised = new KnownValues();
    private readonly unraised = new KnownValues();

    get isEmpty(): boolean {
        return this.keys.size === 0;
    }

    add(value: KnownValue): void {
        const key = valueKey(value);
        if (!this.keys.has(key)) this.unindexed.push(value);
        this.keys.add(key);
    }

    /** A model's text may hold any value that was restored in it, however short, so there all are followed. */
    mentionsIn({ text, author }: Omit<ScannedText, 'detections'>): Detection[] {
        // Indexed on first use, which for a lone prompt is after its first token, or never.
        for (const value of this.unindexed.splice(0)) (value.isUnraised ? this.unraised : this.raised).add(value);
        const indexes = author === 'user' ? [this.raised] : [this.raised, this.unraised];
        return indexes.flatMap((index) => index.find(text, { withCommon: author === 'model' }));
    }
}
