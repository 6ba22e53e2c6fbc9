import { startBacklogCount } from '@/app/audit/backlogCount';
import { startTurnUpkeep } from '@/app/chat/runningTurns';
import { organisationApply } from '@/app/identity/organisationApply';
import { startKnowledge } from '@/app/knowledge/startKnowledge';
import { startVaultPurge } from '@/app/vault/vaultPurge';
import type { Services } from '@/services';

/** Each starts one domain's jobs and loops, and registers its own cleanup with the lifecycle. */
const STARTERS: ((services: Services) => unknown)[] = [
    organisationApply,
    startVaultPurge,
    startKnowledge,
    startTurnUpkeep,
    startBacklogCount,
];

export async function startWorkers(services: Services): Promise<void> {
    for (const start of STARTERS) await start(services);
}
