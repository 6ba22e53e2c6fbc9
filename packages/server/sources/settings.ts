import { availableParallelism, homedir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { z } from 'zod';
import { type Organisation, readOrganisation } from '@/organisation';
import { INSTALL_ROOT } from '@/paths';
import { SetupError } from '@/setupError';

function wholeNumber(min: number, max: number): z.ZodType<number> {
    const error = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const environmentSchema = z.object({
    GATEWAY_ORGANISATION: z.string().optional(),
    GATEWAY_HOST: z.string().default('127.0.0.1'),
    GATEWAY_PORT: wholeNumber(0, 65_535).default(8787),
    GATEWAY_DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
        .optional(),
    GATEWAY_MASTER_KEY: z
        .string()
        .regex(/^[A-Za-z0-9+/]{43}=?$/, 'must be 32 bytes in base64; make one with: openssl rand -base64 32')
        .optional(),
    GATEWAY_PUSH_URL: webAddress.default('https://exp.host/--/api/v2/push/send'),
    GATEWAY_PUSH_ACCESS_TOKEN: z.string().optional(),
    GATEWAY_LOCAL_ROOTS: z.string().default(''),
    GATEWAY_EMBEDDING_DIR: z.string().optional(),
    XDG_CACHE_HOME: z.string().default(join(homedir(), '.cache')),
    HF_ENDPOINT: webAddress.default('https://huggingface.co'),
    GATEWAY_MICROSOFT_LOGIN_URL: webAddress.default('https://login.microsoftonline.com'),
    GATEWAY_MICROSOFT_GRAPH_URL: webAddress.default('https://graph.microsoft.com'),
    GATEWAY_GOOGLE_OAUTH_URL: webAddress.default('https://oauth2.googleapis.com'),
    GATEWAY_GOOGLE_API_URL: webAddress.default('https://www.googleapis.com'),
    GATEWAY_WEB_DIR: z.string().default(join(INSTALL_ROOT, 'dist/web')),
    GATEWAY_SCAN_WORKERS: wholeNumber(1, 64).default(Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2)))),
    GATEWAY_MAX_STREAMS: wholeNumber(1, 1_000_000).default(4_000),
    GATEWAY_METRICS_PORT: wholeNumber(1, 65_535).optional(),
    GATEWAY_METRICS_HOST: z.string().default('127.0.0.1'),
    GATEWAY_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

export interface Settings {
    /** Null runs the demo organisation. */
    organisation: Organisation | null;
    host: string;
    port: number;
    dataDir: string;
    databaseUrl: string | undefined;
    masterKey: string | undefined;
    pushUrl: string;
    pushAccessToken: string | undefined;
    localRoots: string[];
    /** The model is read from `givenDir` if there is one, and otherwise fetched into `cacheDir`. */
    embedding: { givenDir: string | undefined; cacheDir: string; hubUrl: string };
    connectorUrls: { microsoftLogin: string; microsoftGraph: string; googleOauth: string; googleApi: string };
    webDir: string;
    scanWorkers: number;
    maxStreams: number;
    metrics: { host: string; port: number } | undefined;
    logLevel: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
    const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
    const parsed = environmentSchema.safeParse(given);
    if (!parsed.success) {
        throw new SetupError(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '));
    }
    const env = parsed.data;
    const settings: Settings = {
        organisation: env.GATEWAY_ORGANISATION ? readOrganisation(env.GATEWAY_ORGANISATION, environment) : null,
        host: env.GATEWAY_HOST,
        port: env.GATEWAY_PORT,
        dataDir: resolve(env.GATEWAY_DATA_DIR),
        databaseUrl: env.DATABASE_URL,
        masterKey: env.GATEWAY_MASTER_KEY,
        pushUrl: env.GATEWAY_PUSH_URL,
        pushAccessToken: env.GATEWAY_PUSH_ACCESS_TOKEN,
        localRoots: env.GATEWAY_LOCAL_ROOTS.split(delimiter)
            .filter(Boolean)
            .map((root) => resolve(root)),
        embedding: {
            givenDir: env.GATEWAY_EMBEDDING_DIR && resolve(env.GATEWAY_EMBEDDING_DIR),
            cacheDir: resolve(env.XDG_CACHE_HOME, 'ai-gateway/all-MiniLM-L6-v2'),
            hubUrl: env.HF_ENDPOINT.replace(/\/$/, ''),
        },
        connectorUrls: {
            microsoftLogin: new URL(env.GATEWAY_MICROSOFT_LOGIN_URL).origin,
            microsoftGraph: new URL(env.GATEWAY_MICROSOFT_GRAPH_URL).origin,
            googleOauth: new URL(env.GATEWAY_GOOGLE_OAUTH_URL).origin,
            googleApi: new URL(env.GATEWAY_GOOGLE_API_URL).origin,
        },
        webDir: resolve(env.GATEWAY_WEB_DIR),
        scanWorkers: env.GATEWAY_SCAN_WORKERS,
        maxStreams: env.GATEWAY_MAX_STREAMS,
        metrics: env.GATEWAY_METRICS_PORT
            ? { host: env.GATEWAY_METRICS_HOST, port: env.GATEWAY_METRICS_PORT }
            : undefined,
        logLevel: env.GATEWAY_LOG_LEVEL,
    };
    refuseUnsafeMix(settings);
    return settings;
}

function refuseUnsafeMix({ organisation, host, databaseUrl, masterKey }: Settings): void {
    if (organisation && !(databaseUrl && masterKey)) {
        throw new SetupError('An organisation needs both DATABASE_URL and GATEWAY_MASTER_KEY; set them');
    }
    if (!organisation && !['127.0.0.1', '::1', 'localhost'].includes(host)) {
        throw new SetupError(
            'The demo lets anyone in, so it listens on loopback only; unset GATEWAY_HOST, or set GATEWAY_ORGANISATION',
        );
    }
}
