import { LIMITS } from '@gateway/contract';
import { GatewayError } from '@/gatewayError';
import { perInstance, type Services } from '@/services';

/** One user can upload a full set of files at once, and still leaves room for the others. */
const USER_BYTES = LIMITS.filesPerAssistant * LIMITS.fileBytes;
const INSTANCE_BYTES = 2 * USER_BYTES;
/** So that the number of waiting uploads is bounded too. */
const LEAST_BYTES = 2 ** 21;

const heldBytes = perInstance(() => ({ total: 0, byUser: new Map<string, number>() }));

/** Uploads wait in memory to be read, so past a bound they are refused before their body is taken. */
export async function withUploadRoom<Result>(
    services: Services,
    userId: string,
    declaredBytes: number,
    upload: () => Promise<Result>,
): Promise<Result> {
    const held = heldBytes(services);
    const bytes = Math.min(Math.max(declaredBytes, LEAST_BYTES), LIMITS.fileBytes);
    const add = (change: number): void => {
        const mine = (held.byUser.get(userId) ?? 0) + change;
        held.total += change;
        if (mine > 0) held.byUser.set(userId, mine);
        else held.byUser.delete(userId);
    };
    if (held.total + bytes > INSTANCE_BYTES || (held.byUser.get(userId) ?? 0) + bytes > USER_BYTES) {
        throw new GatewayError(503, 'overloaded', 'Too many files are being read. Try again in a moment.', {
            retryAfterSeconds: 5,
        });
    }
    add(bytes);
    try {
        return await upload();
    } finally {
        add(-bytes);
    }
}
