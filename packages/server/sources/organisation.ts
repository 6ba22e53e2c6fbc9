import { readFileSync } from 'node:fs';
import { labelSchema, modelCreateSchema } from '@gateway/contract';
import { z } from 'zod';
import { isLoopback } from '@/outbound';
import { SetupError } from '@/setupError';

type Environment = Record<string, string | undefined>;

export const PHONE_REDIRECT = 'com.example.aigateway:/callback';

function isTimeZone(timeZone: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
}

function isPrivateInTransit(address: string): boolean {
    const { protocol, hostname } = new URL(address);
    return protocol !== 'http:' || isLoopback(hostname);
}

const NEEDS_HTTPS = 'must use https, unless it is on loopback';
const claimPath = labelSchema(200);
const claimValues = z.array(labelSchema(255));
const groupName = labelSchema(100);

/** Secrets stay out of the file: it names the variable that holds each one. */
function secretSchema(environment: Environment): z.ZodType<string> {
    return z
        .strictObject({ env: labelSchema(200) }, 'must name a variable, as in {"env": "NAME"}')
        .transform(({ env }) => environment[env]?.trim() ?? '')
        .pipe(z.string().min(1, "names a variable that isn't set"));
}

function signInSchema(environment: Environment) {
    return z.strictObject({
        issuer: z
            .url({ protocol: /^https?$/, error: 'must be an https address', abort: true })
            .refine(isPrivateInTransit, NEEDS_HTTPS)
            .refine((issuer) => !issuer.includes('/.well-known/'), 'must stop before /.well-known/')
            .refine(
                (issuer) => !/login\.microsoftonline\.\w+\/(common|organizations|consumers)\b/i.test(issuer),
                'must name your own Entra tenant, or people of any organisation could sign in',
            ),
        clientId: labelSchema(255),
        clientSecret: secretSchema(environment).optional(),
        scopes: z
            .array(z.string().regex(/^\S+$/, 'must be one scope'))
            .refine((scopes) => scopes.includes('openid'), 'must include "openid"')
            .default(['openid', 'profile', 'email']),
        redirectUris: z
            .array(z.url({ error: 'must be a whole address', abort: true }).refine(isPrivateInTransit, NEEDS_HTTPS))
            .min(1, 'must list at least one address'),
        claims: z
            .strictObject({
                subject: claimPath.default('sub'),
                email: claimPath.default('email'),
                roles: claimPath.default('roles'),
                groups: claimPath.default('groups'),
            })
            .prefault({}),
        /** The claim values that give each role. Without `member`, everyone else is a member. */
        roles: z.strictObject({
            admin: claimValues.min(1, 'must list at least one claim value'),
            viewer: claimValues.default([]),
            member: claimValues.optional(),
        }),
        /** Claim value to group name. Without it, every value is a group. */
        groups: z.record(z.string(), groupName).optional(),
    });
}

function organisationSchema(environment: Environment) {
    const model = z.strictObject({
        ...modelCreateSchema.omit({ allowedGroupIds: true }).shape,
        apiKey: secretSchema(environment).pipe(modelCreateSchema.shape.apiKey.unwrap()).default(''),
        groups: z.array(groupName).default([]),
    });
    return z.strictObject({
        name: labelSchema(100),
        domain: labelSchema(253)
            .toLowerCase()
            .regex(/^[\p{L}\d-]+(\.[\p{L}\d-]+)*$/u, 'must be a bare domain, such as example.org'),
        timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone, such as Europe/London').default('UTC'),
        signIn: signInSchema(environment),
        models: z
            .array(model)
            .refine((models) => new Set(models.map(({ id }) => id)).size === models.length, 'has one id twice')
            .default([]),
    });
}

export type Organisation = z.infer<ReturnType<typeof organisationSchema>>;
export type SignInSettings = Organisation['signIn'];

export function parseOrganisation(json: unknown, environment: Environment): Organisation {
    const parsed = organisationSchema(environment).safeParse(json, {
        error: ({ input }) => (input === undefined ? 'is required' : undefined),
    });
    if (parsed.success) return parsed.data;
    const mistakes = parsed.error.issues.map(
        ({ path, message }) => `${z.core.toDotPath(path) || 'top level'}: ${message}`,
    );
    throw new SetupError(`In the GATEWAY_ORGANISATION file, ${mistakes.join('; ')}`);
}

/** Reads the file that `GATEWAY_ORGANISATION` names. */
export function readOrganisation(path: string, environment: Environment): Organisation {
    let json: unknown;
    try {
        json = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    } catch (error) {
        // The parser's own message can quote the file.
        const { code, message } = error as NodeJS.ErrnoException;
        const cause = code ? `can't be read (${code})` : `isn't valid JSON${message.match(/ at position \d+/) ?? ''}`;
        throw new SetupError(`GATEWAY_ORGANISATION names ${path}, which ${cause}`);
    }
    return parseOrganisation(json, environment);
}
