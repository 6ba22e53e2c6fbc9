import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { ConnectionCreate } from '@gateway/contract';
import { SignJWT } from 'jose';
import { SourceError } from '@/connectors/connector';

export type DriveSettings = Extract<ConnectionCreate, { type: 'office_suite_b' }>['settings'];

/** Takes the key as people copy it: from Google's JSON file with its `\n`, or with its line breaks lost in a form. */
export function serviceAccountKey(pasted: string): KeyObject {
    const base64 = pasted.match(/-----BEGIN PRIVATE KEY-----([^-]*)-----END/)?.[1]?.replaceAll('\\n', '') ?? '';
    try {
        return createPrivateKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'pkcs8' });
    } catch {
        throw new SourceError("The private key can't be read. Paste private_key from the service account's JSON file.");
    }
}

export async function grantForm(settings: DriveSettings, tokenUrl: string): Promise<Record<string, string>> {
    const claims = { scope: 'https://www.googleapis.com/auth/drive.readonly', sub: settings.impersonatedUser };
    const assertion = await new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(settings.clientEmail)
        .setAudience(tokenUrl)
        .setIssuedAt()
        .setExpirationTime('55m')
        .sign(serviceAccountKey(settings.privateKey));
    return { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
}
