import { randomUUID } from 'node:crypto';
import { type Action, CATEGORIES, type Category, type Role } from '@gateway/contract';
import { ApiClient, type Json } from './apiClient';
import type { RecordingProvider } from './recordingProvider';

/** Drives a running demo gateway over HTTP, in this process or another. It adds the model `recorded`. */
export class DemoDriver {
    admin!: ApiClient;
    groups!: Record<'Sales' | 'Finance' | 'Engineering', string>;

    constructor(
        readonly url: string,
        readonly provider: RecordingProvider,
    ) {}

    async connect(): Promise<this> {
        this.admin = await this.signIn('admin', ['Sales', 'Finance', 'Engineering']);
        this.groups = Object.fromEntries((await this.admin.items('/groups')).map(({ id, name }) => [name, id]));
        if (!(await this.admin.items('/models')).some(({ id }) => id === 'recorded')) await this.addModel('recorded');
        return this;
    }

    async signIn(
        role: Role = 'member',
        groups = ['Sales'],
        email = `${role}-${randomUUID().slice(0, 8)}@demo.example`,
    ): Promise<ApiClient> {
        const { token, user } = await new ApiClient(this.url).json('POST', '/auth/stand-in', { role, groups, email });
        return new ApiClient(this.url, token, user.id);
    }

    addModel(id: string, fields: Json = {}): Promise<Json> {
        return this.admin.json('POST', '/models', {
            id,
            provider: 'Recorder',
            displayName: id,
            protocol: 'openai',
            baseUrl: `${this.provider.url}/v1`,
            upstreamModel: id,
            apiKey: 'recorder-key-51c0de',
            allowedGroupIds: Object.values(this.groups),
            ...fields,
        });
    }

    /** Masks every category that `actions` doesn't name. */
    setPolicy(
        actions: Partial<Record<Category, Action>> = {},
        terms: Partial<Record<Category, string[]>> = {},
    ): Promise<Json> {
        const policies = CATEGORIES.map((category) => ({
            category,
            action: actions[category] ?? 'mask',
            customTerms: terms[category] ?? [],
        }));
        return this.admin.json('PUT', '/policies', { policies, neverFlag: [] });
    }
}
