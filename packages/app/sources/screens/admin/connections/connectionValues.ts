import {
    type ConnectionSettings,
    type ConnectionType,
    connectionCreateSchema,
    connectionSettingsSchema,
    SETTING_ROLES,
} from '@gateway/contract';
import { z } from 'zod';
import { strings } from '@/strings';

export type Setting = keyof typeof strings.admin.connections.fields;

/** The settings that each type asks for. */
export const TYPES: Record<ConnectionType, { settings: Setting[]; optional?: Setting[] }> = {
    local: { settings: ['path'] },
    office_suite_a: { settings: ['tenantId', 'clientId', 'clientSecret', 'driveId'] },
    office_suite_b: {
        settings: ['clientEmail', 'privateKey', 'impersonatedUser', 'driveId'],
        optional: ['impersonatedUser', 'driveId'],
    },
    cloud_storage: {
        settings: ['endpoint', 'region', 'bucket', 'accessKeyId', 'secretAccessKey'],
        optional: ['endpoint'],
    },
};

export interface ConnectionValues {
    type: ConnectionType;
    name: string;
    settings: Record<Setting, string>;
    rules: { source: string; groupIds: string[] }[];
}

export const EMPTY_RULE = { source: '', groupIds: [] };

function settingOf(connection: ConnectionSettings | undefined, key: string): unknown {
    return (connection?.settings as Record<string, unknown> | undefined)?.[key];
}

export function valuesOf(saved?: ConnectionSettings): ConnectionValues {
    const type = saved?.type ?? 'local';
    const texts = Object.keys(strings.admin.connections.fields).map((key) => [key, settingOf(saved, key) ?? '']);
    const map = settingOf(saved, SETTING_ROLES[type].map) as Record<string, string[]> | undefined;
    return {
        type,
        name: saved?.name ?? '',
        settings: Object.fromEntries(texts),
        // The API also takes "" for the top folder.
        rules: map
            ? Object.entries(map).map(([source, groupIds]) => ({ source: source || '/', groupIds }))
            : [EMPTY_RULE],
    };
}

export function isNewSource(saved: ConnectionSettings, edited: ConnectionSettings): boolean {
    return SETTING_ROLES[saved.type].source.some((key) => settingOf(saved, key) !== settingOf(edited, key));
}

/** Turns the form into the request, and the contract's objections into errors on the form's own fields. */
export function connectionFormSchema(saved?: ConnectionSettings): z.ZodType<ConnectionSettings, ConnectionValues> {
    return z.custom<ConnectionValues>().transform(({ type, name, settings, rules }, context) => {
        const { map: mapKey, secret, address } = SETTING_ROLES[type];
        const words = strings.admin.connections;
        const refuse = (path: PropertyKey[], message: string): void =>
            context.addIssue({ code: 'custom', path, message });
        const sources = rules.map(({ source }) => source.trim());
        for (const [index, source] of sources.entries()) {
            if (source === '') refuse(['rules', index, 'source'], words.required);
            else if (sources.indexOf(source) < index) refuse(['rules', index, 'source'], words.repeated);
        }
        // A rule without groups closes its folder, but some rule must open something.
        if (rules.every(({ groupIds }) => groupIds.length === 0)) refuse(['rules', 0, 'groupIds'], words.chooseGroup);

        const given = TYPES[type].settings.map((key) => [key, settings[key].trim()]).filter(([, text]) => text !== '');
        const map = Object.fromEntries(rules.map(({ source, groupIds }) => [source.trim(), groupIds]));
        const { data, error } = (saved ? connectionSettingsSchema : connectionCreateSchema).safeParse({
            type,
            name,
            settings: { ...Object.fromEntries(given), [mapKey]: map },
        });
        for (const issue of error?.issues ?? []) {
            const isAddress = issue.code === 'invalid_format' && issue.format !== 'regex';
            refuse(
                issue.path,
                issue.code === 'invalid_type' ? words.required : isAddress ? words.invalidAddress : issue.message,
            );
        }
        const hasMoved = saved && data && address && settingOf(data, address) !== settingOf(saved, address);
        if (hasMoved && secret && !settingOf(data, secret)) refuse(['settings', secret], words.secretAgain);
        return data ?? z.NEVER;
    });
}
