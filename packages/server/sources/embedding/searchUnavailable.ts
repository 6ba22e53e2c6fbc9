import { GatewayError } from '@/gatewayError';

/** The embedding model can't be used. Chat goes on without search. */
export class SearchUnavailable extends GatewayError {
    constructor(cause: string) {
        super(503, 'search_unavailable', `Search is unavailable: ${cause}`);
    }
}
