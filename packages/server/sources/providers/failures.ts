import type { IncomingHttpHeaders } from 'node:http';
import { ContextExceeded, ProviderError } from '@/providers/provider';

const TOO_LONG = "the request is too long for the model; lower the model's context size";

// A provider's error can quote the prompt or the key. It is matched against these, and never passed on.
const PERMANENT_CAUSES: [sign: RegExp, cause: string][] = [
    [/insufficient_quota|credit balance is too low/, 'the account is out of credit'],
    [/context_length_exceeded/, TOO_LONG], // OpenAI
    [/prompt is too long|exceed context limit/, TOO_LONG], // Anthropic
    [/exceeds the maximum number of tokens/, TOO_LONG], // Gemini
    [/maximum context length|context length is only|longer than the maximum model length/, TOO_LONG], // vLLM
    [/exceed_context_size|exceeds the available context size/, TOO_LONG], // llama.cpp
    [/API_KEY_INVALID|invalid_api_key|authentication_error/, 'the key was refused'],
    [/"content_filter"|ResponsibleAIPolicyViolation/, "the provider's content filter refused the request"],
    [/model_not_found|DeploymentNotFound/, "the provider doesn't know this model"],
    [/unsupported_(parameter|value)/, "the model doesn't support one of the request's settings"],
];
const PERMANENT_TYPES =
    /"(invalid_request_error|permission_error|not_found_error|request_too_large)"|"code": ?4(?!08|09|29)\d\d\b/;

const STATUS_CAUSES: Record<number, string> = {
    401: 'the key was refused',
    403: "the key isn't allowed to use this model",
    404: 'check the address and the model name',
    413: 'the request is too large',
    429: 'its rate limit was reached',
    503: 'it is overloaded or starting',
    529: 'it is overloaded',
};

const NETWORK_CAUSES: [code: RegExp, cause: string, retryable: boolean][] = [
    [/^(UND_ERR_CONNECT_TIMEOUT|ETIMEDOUT)$/, 'Connecting to the provider timed out', true],
    [/^UND_ERR_HEADERS_TIMEOUT$/, "The provider didn't start to answer in time", true],
    [/^UND_ERR_BODY_TIMEOUT$/, 'The provider fell silent in mid-reply', true],
    [/^ECONNREFUSED$/, "Nothing is listening at the provider's address", true],
    [/^(ENOTFOUND|EAI_AGAIN)$/, "The provider's host name wasn't found", true],
    [/CERT|UNABLE_TO_VERIFY|^ERR_(SSL|TLS)/, "The provider's TLS certificate or settings were refused", false],
    [/^UND_ERR_(ABORTED|PRX)/, 'The outbound proxy refused the connection', true],
];

function permanentCause(body: string): string | undefined {
    return PERMANENT_CAUSES.find(([sign]) => sign.test(body))?.[1];
}

function failureKind(cause: string | undefined): typeof ProviderError {
    return cause === TOO_LONG ? ContextExceeded : ProviderError;
}

function retryAfterMs(headers: IncomingHttpHeaders, body: string): number | undefined {
    const retryAfter = String(headers['retry-after']);
    const wait = [
        Number(headers['retry-after-ms'] || undefined),
        Number(retryAfter || undefined) * 1_000,
        Date.parse(retryAfter) - Date.now(),
        Number(body.match(/"retryDelay": ?"([\d.]+)s"/)?.[1]) * 1_000,
    ].find(Number.isFinite);
    return wait === undefined ? undefined : Math.max(0, Math.ceil(wait));
}

export function statusFailure(status: number, headers: IncomingHttpHeaders, body: string): ProviderError {
    const permanent = status < 500 ? permanentCause(body) : undefined;
    const cause = status >= 300 && status < 400 ? "redirects aren't followed" : (permanent ?? STATUS_CAUSES[status]);
    const advice = headers['x-should-retry'];
    const passing = !permanent && (status >= 500 || [408, 409, 429].includes(status));
    return new (failureKind(cause))(
        `The provider answered ${status}${cause ? `: ${cause}` : ''}`,
        advice === 'true' || (passing && advice !== 'false'),
        retryAfterMs(headers, body),
    );
}

/** An error that arrived inside a 200 response. */
export function streamFailure(body: string): ProviderError {
    const permanent = permanentCause(body);
    const cause = permanent ?? (body.includes('overloaded') ? STATUS_CAUSES[529] : undefined);
    return new (failureKind(cause))(
        `The provider reported an error in mid-reply${cause ? `: ${cause}` : ''}`,
        !permanent && !PERMANENT_TYPES.test(body),
        retryAfterMs({}, body),
    );
}

export function networkFailure(error: unknown): ProviderError {
    const code = String((error as NodeJS.ErrnoException | undefined)?.code);
    const [, cause, retryable] = NETWORK_CAUSES.find(([sign]) => sign.test(code)) ?? [];
    return new ProviderError(cause ?? 'The connection to the provider broke', retryable ?? true);
}
