import { subtle } from 'node:crypto';
import type { Role } from '@gateway/contract';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { perInstance, type Services } from '@/services';

const signingKey = perInstance(({ cipher }) =>
    subtle.importKey('raw', cipher.deriveKey('sessions'), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
);

/** Spares checking a signature on every call. Whether its session still stands is read from the database each time. */
const verifiedIds = perInstance(() => new LRUCache<string, string>({ max: 10_000 }));

export async function sessionTokenSign(
    services: Services,
    session: { id: string; userId: string; expiresAt: Date },
    role: Role,
): Promise<string> {
    return new SignJWT({ tenant: services.tenant.id, role })
        .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
        .setSubject(session.userId)
        .setJti(session.id)
        .setIssuedAt()
        .setExpirationTime(session.expiresAt)
        .sign(await signingKey(services));
}

/** The id of the session, if we signed the token and it hasn't expired. */
export async function sessionTokenRead(services: Services, token: string): Promise<string | undefined> {
    const known = verifiedIds(services).get(token);
    if (known) return known;
    const key = await signingKey(services);
    const verified = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    const { jti, exp = 0 } = verified?.payload ?? {};
    if (jti) verifiedIds(services).set(token, jti, { ttl: Math.max(1, exp * 1_000 - Date.now()) });
    return jti;
}
