import {
    auditFilterSchema,
    auditLiveQuerySchema,
    auditLiveSchema,
    auditPageSchema,
    auditQuerySchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { auditExport } from '@/app/audit/auditExport';
import { auditList, auditLive } from '@/app/audit/auditFeed';
import type { Services } from '@/services';

const config = { access: 'admin' } as const;

export function auditRoutes(api: Api, services: Services): void {
    api.get(
        '/audit',
        {
            config,
            schema: { summary: 'The activity feed', querystring: auditQuerySchema, response: { 200: auditPageSchema } },
        },
        ({ query }) => auditList(services, query),
    );

    api.get(
        '/audit/live',
        {
            config,
            schema: {
                summary: 'The events committed since an earlier reply',
                querystring: auditLiveQuerySchema,
                response: { 200: auditLiveSchema },
            },
        },
        ({ query }) => auditLive(services, query),
    );

    api.get(
        '/audit/export',
        { config, schema: { summary: 'The activity feed as CSV', querystring: auditFilterSchema } },
        async ({ actor, query }, reply) => {
            const csv = await auditExport(services, actor, query);
            return reply
                .type('text/csv; charset=utf-8')
                .header('content-disposition', 'attachment; filename="activity.csv"')
                .send(csv);
        },
    );
}
