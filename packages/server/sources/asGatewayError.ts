import type { Logger } from 'pino';
import { GatewayError } from '@/gatewayError';

/** An unexpected error is logged, and its details are kept from the caller. */
export function asGatewayError(error: unknown, log: Logger): GatewayError {
    if (error instanceof GatewayError) return error;
    log.error({ err: error }, 'a request failed');
    return new GatewayError(500, 'internal', 'Something went wrong in the gateway. Try again.');
}
