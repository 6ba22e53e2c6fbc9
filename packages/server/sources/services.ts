import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Lifecycle } from '@/lifecycle';
import type { Scanner } from '@/scanner/scannerPool';
import type { Settings } from '@/settings';
import type { Cipher } from '@/storage/cipher';
import type { Database } from '@/storage/database';
import type { Notifier } from '@/storage/notifier';

/** What one running instance is made of. Every operation takes it first. */
export interface Services {
    settings: Settings;
    log: Logger;
    lifecycle: Lifecycle;
    db: Database;
    cipher: Cipher;
    notifier: Notifier;
    jobs: PgBoss;
    scanner: Scanner;
    tenant: { id: string; name: string; domain: string; isDemo: boolean };
}

/** State that belongs to one instance (a cache, a prepared query), made on first use. */
export function perInstance<State>(create: (services: Services) => State): (services: Services) => State {
    const states = new WeakMap<Services, State>();
    return (services) => {
        if (!states.has(services)) states.set(services, create(services));
        return states.get(services) as State;
    };
}
