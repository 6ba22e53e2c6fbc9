import { GatewayError } from '@/gatewayError';

const SHORT_CHARS = 32_000;
/** What may wait for each worker. The lanes are apart, so that documents can't take the room of short prompts. */
const LANES = {
    short: { jobs: 512, chars: 2_000_000, retryAfterSeconds: 2 },
    long: { jobs: 64, chars: 12_000_000, retryAfterSeconds: 15 },
    background: { jobs: 256, chars: 12_000_000, retryAfterSeconds: 30 },
};

/** Bounds the scan queue. */
export class Admission {
    private readonly used = {
        short: { jobs: 0, chars: 0 },
        long: { jobs: 0, chars: 0 },
        background: { jobs: 0, chars: 0 },
    };

    constructor(private readonly workers: number) {}

    /** Runs `job` if its lane has room, and otherwise refuses at once. An empty lane takes a job of any size. */
    async admit<Result>(size: number, background: boolean, job: () => Promise<Result>): Promise<Result> {
        const lane = background ? 'background' : size > SHORT_CHARS ? 'long' : 'short';
        const { jobs, chars, retryAfterSeconds } = LANES[lane];
        const used = this.used[lane];
        if (used.jobs >= jobs * this.workers || (used.jobs > 0 && used.chars + size > chars * this.workers)) {
            const message = 'The privacy scanner is busy, so nothing was sent. Try again in a moment.';
            throw new GatewayError(503, 'overloaded', message, { retryAfterSeconds });
        }
        used.jobs++;
        used.chars += size;
        try {
            return await job();
        } finally {
            used.jobs--;
            used.chars -= size;
        }
    }
}
