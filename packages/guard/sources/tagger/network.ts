import type { InferenceSession, Tensor } from 'onnxruntime-node';
import { FEATURE_COUNT } from './features';

/** The network's outputs for each token, in order. */
export enum Output {
    Nothing,
    PersonStart,
    Person,
    Address,
    Condition,
    Drug,
    Procedure,
}
export const OUTPUT_COUNT = 7;

// A window decides its core and reads a margin on each side, so every token is judged once, with context.
const CORE = 256;
const MARGIN = 16;
const BATCH = 8;

export class Network {
    private constructor(
        private readonly session: InferenceSession,
        private readonly makeTensor: (data: Int32Array, shape: number[]) => Tensor,
    ) {}

    static async load(path: string): Promise<Network> {
        // The runtime reads this as it loads, hence the late import.
        process.env.ORT_DISABLE_TELEMETRY = '1';
        const runtime = await import('onnxruntime-node');
        const session = await runtime.InferenceSession.create(path, { intraOpNumThreads: 1, interOpNumThreads: 1 });
        return new Network(session, (data, shape) => new runtime.Tensor('int32', data, shape));
    }

    /** Each row's chance of each output, for any number of rows of features. */
    async run(features: Int32Array): Promise<Float32Array> {
        const rows = features.length / FEATURE_COUNT;
        const windows = Math.ceil(rows / CORE);
        const core = Math.ceil(rows / windows);
        const width = Math.min(rows, core + 2 * MARGIN);
        const startOf = (window: number): number => Math.max(0, Math.min(window * core - MARGIN, rows - width));
        const chances = new Float32Array(rows * OUTPUT_COUNT);

        for (let first = 0; first < windows; first += BATCH) {
            const size = Math.min(BATCH, windows - first);
            const batch = new Int32Array(size * width * FEATURE_COUNT);
            for (let slot = 0; slot < size; slot++) {
                const from = startOf(first + slot) * FEATURE_COUNT;
                batch.set(features.subarray(from, from + width * FEATURE_COUNT), slot * width * FEATURE_COUNT);
            }
            const result = await this.session.run({ features: this.makeTensor(batch, [size, width, FEATURE_COUNT]) });
            const output = (result.chances as Tensor).data as Float32Array;
            for (let slot = 0; slot < size; slot++) {
                const row = Math.min((first + slot) * core, rows);
                const from = (slot * width + row - startOf(first + slot)) * OUTPUT_COUNT;
                chances.set(
                    output.subarray(from, from + Math.min(core, rows - row) * OUTPUT_COUNT),
                    row * OUTPUT_COUNT,
                );
            }
        }
        return chances;
    }
}
