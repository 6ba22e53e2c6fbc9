import { subtle } from 'node:crypto';
import type { Role } from '@gateway/contract';
import { jwtVerify, SignJWT } from 'jose';
import { perInstance, type Services } from '@/services';

const signingKey = perInstance(({ cipher }) =>
    subtle.importKey('raw', cipher.deriveKey('sessions'), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
);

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
    const key = await signingKey(services);
    const verified = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    return verified?.payload.jti;
}
