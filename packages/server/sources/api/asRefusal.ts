import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { asGatewayError } from '@/asGatewayError';
import { badInput, GatewayError } from '@/gatewayError';

/** What a caller may be told about an error. The unexpected ones are logged and hidden. */
export function asRefusal(error: unknown, log: Logger): GatewayError {
    if (error instanceof GatewayError) return error;
    if (hasZodFastifySchemaValidationErrors(error)) {
        const causes = error.validation.slice(0, 3).map(({ instancePath, message }) => {
            return `${instancePath.slice(1, 100).replaceAll('/', '.') || error.validationContext}: ${message}`;
        });
        return badInput(causes.join('; '));
    }
    const { statusCode = 500, code, message } = error as FastifyError;
    if (statusCode === 413) return new GatewayError(413, 'too_large', 'The request is too large');
    if (statusCode < 500) {
        return new GatewayError(
            statusCode,
            'bad_input',
            code?.startsWith('FST_') ? message : "The request can't be read",
        );
    }
    return asGatewayError(error, log);
}
