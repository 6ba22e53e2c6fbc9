import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { modelTest } from '@/app/chat/modelTest';
import type { Actor } from '@/app/identity/actor';
import { identityProviderCheck } from '@/app/identity/identityProvider';
import { organisationApply } from '@/app/identity/organisationApply';
import { Lifecycle } from '@/lifecycle';
import { createLog } from '@/log';
import type { Services } from '@/services';
import type { Settings } from '@/settings';
import { SetupError } from '@/setupError';
import { startServices } from '@/startGateway';
import { models } from '@/storage/schema';

export interface CheckResult {
    part: string;
    ok: boolean;
    message: string;
}

/** Who the audit names for the model calls that a check makes. */
const OPERATOR: Actor = { id: 'ai-gateway check', email: '', role: 'admin', groupIds: [], recentModelIds: [] };

/** Tries each part that a start depends on, without listening or running jobs. Like a start, it migrates the database. */
export async function* checkSetup(settings: Settings): AsyncGenerator<CheckResult> {
    yield {
        part: 'Settings',
        ok: true,
        message: settings.organisation?.name ?? 'No GATEWAY_ORGANISATION, so this is the demo',
    };
    yield { part: 'Identity provider', ...(await identityProviderCheck(settings)) };
    const hasWebApp = existsSync(join(settings.webDir, 'index.html'));
    yield {
        part: 'Web app',
        ok: hasWebApp,
        message: hasWebApp ? 'Built' : `None in ${settings.webDir}; unset GATEWAY_WEB_DIR, or build it`,
    };

    const log = createLog('silent');
    const lifecycle = new Lifecycle(log);
    try {
        const { services, endSetup } = await startServices(settings, log, lifecycle);
        if (services.tenant.isDemo)
            await (await import('@/demo/models/startStandInModels')).startStandInModels(services);
        await organisationApply(services);
        await endSetup();
        yield { part: 'Database and scanner', ok: true, message: 'Ready, and the master key fits' };
        yield* checkModels(services);
    } catch (error) {
        if (!(error instanceof SetupError)) throw error;
        yield { part: 'Database and scanner', ok: false, message: error.message };
    } finally {
        await lifecycle.stop();
    }
}

async function* checkModels(services: Services): AsyncGenerator<CheckResult> {
    const enabled = (await services.db.select().from(models).orderBy(models.id)).filter((model) => model.enabled);
    if (enabled.length === 0)
        yield {
            part: 'Models',
            ok: false,
            message: "None yet; add one in the organisation's file, or under Admin, Access",
        };
    for (const model of enabled) yield { part: `Model ${model.id}`, ...(await modelTest(services, OPERATOR, model)) };
}
