import { Policy } from '@gateway/guard';
import { policyRead } from '@/app/policy/policyRead';
import { policyRules } from '@/app/policy/policyRules';
import { perInstance, type Services } from '@/services';
import { tenants } from '@/storage/schema';

const versionQuery = perInstance(({ db }) =>
    db.select({ version: tenants.policyVersion }).from(tenants).prepare('policy_version'),
);
const latest = perInstance((): { version?: number; policy?: Promise<Policy> } => ({}));

/** The policy in force now, by the database's word. It is the same object for as long as it is unchanged. */
export async function policyCurrent(services: Services): Promise<Policy> {
    const [row] = await versionQuery(services).execute();
    const compiled = latest(services);
    if (!compiled.policy || compiled.version !== row?.version) {
        compiled.version = row?.version;
        compiled.policy = policyRead(services).then((saved) => new Policy(policyRules(saved)));
        compiled.policy.catch(() => {
            compiled.version = undefined;
        });
    }
    return compiled.policy;
}
