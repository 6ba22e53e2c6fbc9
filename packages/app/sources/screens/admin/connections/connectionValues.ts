import { type ConnectionCreate, type ConnectionType, connectionCreateSchema } from '@gateway/contract';
import { z } from 'zod';
import { strings } from '@/strings';

export type Setting = keyof typeof strings.admin.connections.fields;

/** The settings that each type asks for, and the one that maps its names to our groups. */
export const TYPES: Record<ConnectionType, { settings: Setting[]; optional?: Setting[]; map: string }> = {
    local: { settings: ['path'], map: 'folders' },
    office_suite_a: { settings: ['tenantId', 'clientId', 'clientSecret', 'driveId'], map: 'groups' },
    office_suite_b: {
        settings: ['clientEmail', 'privateKey', 'impersonatedUser', 'driveId'],
        optional: ['impersonatedUser', 'driveId'],
        map: 'groups',
    },
    cloud_storage: {
        settings: ['endpoint', 'region', 'bucket', 'accessKeyId', 'secretAccessKey'],
        optional: ['endpoint'],
        map: 'prefixes',
    },
};

export interface ConnectionValues {
    type: ConnectionType;
    name: string;
    settings: Record<Setting, string>;
    rules: { source: string; groupIds: string[] }[];
}

export const EMPTY_RULE = { source: '', groupIds: [] };
export const EMPTY_CONNECTION: ConnectionValues = {
    type: 'local',
    name: '',
    settings: Object.fromEntries(Object.keys(strings.admin.connections.fields).map((key) => [key, ''])) as Record<
        Setting,
        string
    >,
    rules: [EMPTY_RULE],
};

/** Turns the form into the request, and the contract's objections into errors on the form's own fields. */
export const connectionFormSchema = z
    .custom<ConnectionValues>()
    .transform(({ type, name, settings, rules }, context): ConnectionCreate => {
        const words = strings.admin.connections;
        const refuse = (path: PropertyKey[], message: string): void =>
            context.addIssue({ code: 'custom', path, message });
        const sources = rules.map(({ source }) => source.trim());
        for (const [index, source] of sources.entries()) {
            if (source === '') refuse(['rules', index, 'source'], words.required);
            else if (sources.indexOf(source) < index) refuse(['rules', index, 'source'], words.repeated);
            if (rules[index]?.groupIds.length === 0) refuse(['rules', index, 'groupIds'], words.chooseGroup);
        }

        const given = TYPES[type].settings.map((key) => [key, settings[key].trim()]).filter(([, text]) => text !== '');
        const map = Object.fromEntries(rules.map(({ source, groupIds }) => [source.trim(), groupIds]));
        const { data, error } = connectionCreateSchema.safeParse({
            type,
            name,
            settings: { ...Object.fromEntries(given), [TYPES[type].map]: map },
        });
        for (const issue of error?.issues ?? []) {
            const isAddress = issue.code === 'invalid_format' && issue.format !== 'regex';
            refuse(
                issue.path,
                issue.code === 'invalid_type' ? words.required : isAddress ? words.invalidAddress : issue.message,
            );
        }
        return data ?? z.NEVER;
    });
