import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';

export async function sessionAuthenticate(_services: Services, _token: string): Promise<Actor | undefined> {
    return undefined;
}

export async function apiKeyAuthenticate(_services: Services, _key: string): Promise<Actor | undefined> {
    return undefined;
}
