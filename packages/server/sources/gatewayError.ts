/** A refusal whose message is safe and useful to show. Any other error reaches callers as a bare 500. */
export class GatewayError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly options: { retryAfterSeconds?: number } = {},
    ) {
        super(message);
    }
}

export function badInput(message: string): GatewayError {
    return new GatewayError(400, 'bad_input', message);
}

export function forbidden(message: string): GatewayError {
    return new GatewayError(403, 'forbidden', message);
}

/** Also for what belongs to someone else, so that its existence stays private. */
export function notFound(what: string): GatewayError {
    return new GatewayError(404, 'not_found', `${what} not found`);
}
