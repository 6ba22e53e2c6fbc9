import {
    insightSettingsSchema,
    insightsQuerySchema,
    insightsSchema,
    pageSchema,
    trainingCardSchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { insightSettingsGet, insightSettingsUpdate } from '@/app/insights/insightSettings';
import { insightsGet } from '@/app/insights/insightsGet';
import { trainingCardsOf } from '@/app/insights/trainingCards';
import type { Services } from '@/services';

export function insightRoutes(api: Api, services: Services): void {
    api.get(
        '/insights',
        {
            config: { access: 'insights' },
            schema: {
                summary: "Usage, time saved and ROI: the organisation's for an admin, their own groups' for a viewer",
                querystring: insightsQuerySchema,
                response: { 200: insightsSchema },
            },
        },
        ({ actor, query }) => insightsGet(services, actor, query.days),
    );

    api.get(
        '/insights/settings',
        {
            config: { access: 'insights' },
            schema: { summary: 'The assumptions behind the insights', response: { 200: insightSettingsSchema } },
        },
        () => insightSettingsGet(services),
    );

    api.put(
        '/insights/settings',
        {
            config: { access: 'admin' },
            schema: {
                summary: 'Change the assumptions that are named',
                body: insightSettingsSchema.partial().strict(),
                response: { 200: insightSettingsSchema },
            },
        },
        ({ actor, body }) => insightSettingsUpdate(services, actor, body),
    );

    api.get(
        '/me/training',
        {
            config: { access: 'signedIn' },
            schema: { summary: 'Your own training cards', response: { 200: pageSchema(trainingCardSchema) } },
        },
        async ({ actor }) => ({ items: await trainingCardsOf(services, actor), nextCursor: null }),
    );
}
