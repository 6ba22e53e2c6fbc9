import { type DestinationStream, type Logger, pino } from 'pino';
import { GatewayError } from '@/gatewayError';

/** Libraries quote their input in messages (queries, JSON, replies), so only an error's kind and place are logged. */
export function describeError(error: unknown): Record<string, unknown> {
    if (!(error instanceof Error)) return { type: typeof error };
    const stack = error.stack ?? '';
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        message: error instanceof GatewayError ? error.message : undefined,
        frames: stack.slice(stack.indexOf(error.message) + error.message.length).match(/(?<=\n {4})at .+/g),
        cause: error.cause === undefined ? undefined : describeError(error.cause),
    };
}

/** Always pass a message beside `err`: without one, pino would log the error's own. */
export function createLog(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: describeError } }, destination);
}
