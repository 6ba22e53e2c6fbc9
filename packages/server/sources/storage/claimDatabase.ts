import type { Services } from '@/services';
import type { Settings } from '@/settings';
import { SetupError } from '@/setupError';
import type { Cipher } from '@/storage/cipher';
import type { Database } from '@/storage/database';
import { tenants } from '@/storage/schema';

const DEMO = { name: 'Demo organisation', domain: 'demo.example' };
const KEY_CHECK = 'tenants.keyCheck';

/** Makes an empty database ours, and refuses one that belongs to another organisation or key. */
export async function claimDatabase(
    db: Database,
    cipher: Cipher,
    { organisation }: Settings,
): Promise<Services['tenant']> {
    const { name, domain } = organisation ?? DEMO;
    const isDemo = !organisation;
    await db
        .insert(tenants)
        .values({ name, domain, isDemo, idpConnection: 'stand-in', keyCheck: cipher.seal(domain, KEY_CHECK) })
        .onConflictDoNothing();
    const [tenant] = await db.select().from(tenants);
    if (tenant?.isDemo !== isDemo || tenant.domain !== domain) {
        const owner = tenant?.isDemo ? 'the demo' : tenant?.domain;
        throw new SetupError(`This database belongs to ${owner}; point DATABASE_URL at another`);
    }
    try {
        cipher.open(tenant.keyCheck, KEY_CHECK);
    } catch {
        throw new SetupError('This database was encrypted with another key; set GATEWAY_MASTER_KEY to that one');
    }
    return { id: tenant.id, name, domain, isDemo };
}
