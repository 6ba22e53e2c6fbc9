import type { PolicyPreview, PolicyPreviewed } from '@gateway/contract';
import { Policy } from '@gateway/guard';
import { policyCurrent } from '@/app/policy/policyCurrent';
import { policyRead } from '@/app/policy/policyRead';
import { policyRules } from '@/app/policy/policyRules';
import { refuseLongPrompt } from '@/app/policy/refuseLongPrompt';
import type { Services } from '@/services';

/** What a prompt would have found in it, and why. No model is called and nothing is stored. */
export async function policyPreview(services: Services, { text, draft }: PolicyPreview): Promise<PolicyPreviewed> {
    refuseLongPrompt(text);
    const [detections = []] = await services.scanner.scan([text]);
    const policy = draft ? new Policy(policyRules(await policyRead(services), draft)) : await policyCurrent(services);
    return {
        findings: policy
            .findingsIn(text, detections)
            .map((finding) => ({ ...finding, action: policy.actionFor([finding.category]) })),
    };
}
