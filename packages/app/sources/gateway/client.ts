import { errorReplySchema } from '@gateway/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { checkConnectivity } from '@/state/connectivityStore';
import { endSession, useSessionStore } from '@/state/sessionStore';
import { strings } from '@/strings';
import { GatewayError } from './errors';
import { gatewayOrigin } from './gatewayOrigin';

const TIMEOUT_MS = 30_000;

export const http = axios.create({ baseURL: gatewayOrigin, timeout: TIMEOUT_MS });

export function authHeaders(): { Authorization?: string } {
    const { session } = useSessionStore.getState();
    return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** The error for a call that got no answer. */
export function connectionFailure(): GatewayError {
    void checkConnectivity();
    return new GatewayError(0, 'unreachable', strings.common.unreachable);
}

/** The error for a refused call. A 401 ends the session that made the call, but never a newer one. */
export function refusal(status: number, body: unknown, sentWith: { Authorization?: string }): GatewayError {
    if (status === 401 && sentWith.Authorization && sentWith.Authorization === authHeaders().Authorization) {
        void endSession('expired');
    }
    const error = errorReplySchema.safeParse(body).data?.error;
    if (error) return new GatewayError(status, error.code, error.message);
    // Without our error format, a 5xx comes from a proxy that couldn't reach the gateway either.
    return status >= 500 ? connectionFailure() : new GatewayError(status, 'unexpected', strings.common.unexpectedError);
}

async function send<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const auth = authHeaders();
    try {
        return (await http.request<Reply>({ ...config, headers: { ...config.headers, ...auth } })).data;
    } catch (error) {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        throw error.response ? refusal(error.response.status, error.response.data, auth) : connectionFailure();
    }
}

/** REST calls. Each resolves with the reply's body, or rejects with a `GatewayError`. */
export const gateway = {
    get: <Reply>(url: string, config?: AxiosRequestConfig): Promise<Reply> => send({ ...config, method: 'GET', url }),
    post: <Reply = void>(url: string, data: unknown = {}, config?: AxiosRequestConfig): Promise<Reply> =>
        send({ ...config, method: 'POST', url, data }),
    put: <Reply = void>(url: string, data: unknown): Promise<Reply> => send({ method: 'PUT', url, data }),
    patch: <Reply = void>(url: string, data: unknown): Promise<Reply> => send({ method: 'PATCH', url, data }),
    delete: (url: string): Promise<void> => send({ method: 'DELETE', url }),
};
