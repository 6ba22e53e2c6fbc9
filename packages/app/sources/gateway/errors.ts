import { strings } from '@/strings';

/** An error whose message is written for the user. */
export class UserError extends Error {}

/** A refusal by the gateway or, with status 0, a failure to reach it. */
export class GatewayError extends UserError {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

export function hasStatus(error: unknown, status: number): error is GatewayError {
    return error instanceof GatewayError && error.status === status;
}

export function isUnreachable(error: unknown): boolean {
    return hasStatus(error, 0);
}

/** What to tell the user about any failure. */
export function messageOf(error: unknown): string {
    return error instanceof UserError ? error.message : strings.common.unexpectedError;
}
