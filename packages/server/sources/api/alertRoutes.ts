import {
    alertQuerySchema,
    alertRecipientSchema,
    alertRuleCreateSchema,
    alertRuleSchema,
    alertSchema,
    deviceSchema,
    idParamsSchema,
    pageSchema,
} from '@gateway/contract';
import type { Api } from '@/api/api';
import { alertRecipientsList, alertRuleCreate, alertRuleDelete, alertRulesList } from '@/app/alerts/alertRules';
import { alertsList } from '@/app/alerts/alertsList';
import { deviceRegister } from '@/app/alerts/devices';
import type { Services } from '@/services';

const config = { access: 'admin' } as const;

export function alertRoutes(api: Api, services: Services): void {
    api.get(
        '/alerts',
        {
            config,
            schema: {
                summary: 'The alerts raised',
                querystring: alertQuerySchema,
                response: { 200: pageSchema(alertSchema) },
            },
        },
        ({ query }) => alertsList(services, query),
    );

    api.get(
        '/alert-recipients',
        {
            config,
            schema: { summary: 'The admins who can get alerts', response: { 200: pageSchema(alertRecipientSchema) } },
        },
        async () => ({ items: await alertRecipientsList(services), nextCursor: null }),
    );

    api.get(
        '/alert-rules',
        { config, schema: { summary: 'The alert rules', response: { 200: pageSchema(alertRuleSchema) } } },
        async () => ({ items: await alertRulesList(services), nextCursor: null }),
    );

    api.post(
        '/alert-rules',
        {
            config,
            schema: { summary: 'Add an alert rule', body: alertRuleCreateSchema, response: { 200: alertRuleSchema } },
        },
        ({ actor, body }) => alertRuleCreate(services, actor, body),
    );

    api.delete(
        '/alert-rules/:id',
        { config, schema: { summary: 'Delete an alert rule', params: idParamsSchema } },
        async ({ actor, params }, reply) => {
            await alertRuleDelete(services, actor, params.id);
            return reply.code(204).send();
        },
    );

    api.post(
        '/devices',
        { config: { access: 'signedIn' }, schema: { summary: "Register this phone's push token", body: deviceSchema } },
        async ({ headers, body }, reply) => {
            await deviceRegister(services, headers.authorization?.split(' ').at(-1) ?? '', body.token);
            return reply.code(204).send();
        },
    );
}
