import { policyPreviewedSchema, policyPreviewSchema, policySetSchema, policyUpdateSchema } from '@gateway/contract';
import type { Api } from '@/api/api';
import { policyPreview } from '@/app/policy/policyPreview';
import { policyRead } from '@/app/policy/policyRead';
import { policyUpdate } from '@/app/policy/policyUpdate';
import type { Services } from '@/services';

const config = { access: 'admin' } as const;
/** Room for long term lists. */
const bodyLimit = 32 * 1024 * 1024;

export function policyRoutes(api: Api, services: Services): void {
    api.get('/policies', { config, schema: { summary: 'Read the policy', response: { 200: policySetSchema } } }, () =>
        policyRead(services),
    );

    api.put(
        '/policies',
        {
            config,
            bodyLimit,
            schema: { summary: 'Change the policy', body: policyUpdateSchema, response: { 200: policySetSchema } },
        },
        ({ actor, body }) => policyUpdate(services, actor, body),
    );

    api.post(
        '/policies/preview',
        {
            config,
            bodyLimit,
            schema: {
                summary: 'Try a text against the policy',
                body: policyPreviewSchema,
                response: { 200: policyPreviewedSchema },
            },
        },
        ({ body }) => policyPreview(services, body),
    );
}
