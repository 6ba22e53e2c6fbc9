import { labelSchema, type Role, userIdSchema } from '@gateway/contract';
import type { Identity } from '@/app/identity/sessions';
import { GatewayError } from '@/gatewayError';
import type { SignInSettings } from '@/organisation';

export type Claims = Record<string, unknown>;

const nameSchema = labelSchema(255);

/** Follows a dotted path. Names can hold dots too, as in `https://example.org/roles`. */
function valueAt(holder: unknown, path: string): unknown {
    if (typeof holder !== 'object' || holder === null) return undefined;
    for (const [name, value] of Object.entries(holder)) {
        const found =
            name === path
                ? value
                : path.startsWith(`${name}.`)
                  ? valueAt(value, path.slice(name.length + 1))
                  : undefined;
        if (found !== undefined && found !== null) return found;
    }
    return undefined;
}

/** From the first source that has it. */
export function claimFind(sources: readonly Claims[], path: string): unknown {
    return sources.map((claims) => valueAt(claims, path)).find((value) => value !== undefined);
}

/** Some providers send a list of one as a plain value. */
function claimValues(sources: readonly Claims[], path: string): string[] {
    return [claimFind(sources, path)]
        .flat()
        .flatMap((value) => (typeof value === 'string' || typeof value === 'number' ? String(value) : []));
}

export function subjectOf({ claims }: SignInSettings, idToken: Claims): string {
    const [subject] = claimValues([idToken], claims.subject);
    // Compared as given: trimming could make two people one.
    if (subject && userIdSchema.safeParse(subject).data === subject) return subject;
    throw new GatewayError(403, 'sign_in_refused', `Your sign-in lacks the "${claims.subject}" claim. Ask your admin.`);
}

function roleOf({ claims, roles }: SignInSettings, sources: readonly Claims[]): Role {
    const held = claimValues(sources, claims.roles);
    const role = (['admin', 'viewer', 'member'] as const).find(
        (name) => roles[name]?.some((value) => held.includes(value)) ?? true,
    );
    if (!role) throw new GatewayError(403, 'no_role', "You haven't been given access to this app. Ask your admin.");
    return role;
}

function groupNamesOf({ claims, groups }: SignInSettings, sources: readonly Claims[]): string[] {
    const leftOut = claimFind(sources, `_claim_names.${claims.groups}`) ?? claimFind(sources, 'hasgroups');
    if (leftOut && claimFind(sources, claims.groups) === undefined) {
        throw new GatewayError(
            403,
            'too_many_groups',
            'You are in too many groups for your sign-in to list them. Ask your admin to send only the groups assigned to this app.',
        );
    }
    const held = claimValues(sources, claims.groups);
    if (groups) return Object.entries(groups).flatMap(([value, name]) => (held.includes(value) ? name : []));
    // Keycloak writes paths, as in /Sales.
    return held.flatMap((value) => nameSchema.safeParse(value.replace(/^\//, '')).data ?? []);
}

/** `sources` are in order of trust, the ID token first. A missing claim means least privilege. */
export function identityOf(signIn: SignInSettings, subject: string, sources: readonly Claims[]): Identity {
    // Shown to admins, and never used to authorise. Entra often sends no email.
    const email = [signIn.claims.email, 'preferred_username', 'upn']
        .map((path) => nameSchema.safeParse(claimFind(sources, path)).data)
        .find(Boolean);
    return {
        subject,
        email: email ?? subject,
        groupNames: groupNamesOf(signIn, sources),
        role: roleOf(signIn, sources),
    };
}
