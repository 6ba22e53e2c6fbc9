import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { gatewayOrigin } from '@/gateway/gatewayOrigin';

const PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;

/** Online means that the gateway answers: a phone can have a network, yet be off the company's VPN. */
export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
    return useConnectivityStore((state) => state.isOnline);
}

let nextProbe: ReturnType<typeof setTimeout> | undefined;
let isProbing = false;

function record(isOnline: boolean): void {
    clearTimeout(nextProbe);
    if (!isOnline) nextProbe = setTimeout(checkConnectivity, PROBE_INTERVAL_MS);
    useConnectivityStore.setState({ isOnline });
}

/** Asks the gateway whether it is there, and keeps asking until it is. Call it when a connection fails. */
export async function checkConnectivity(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const isOnline = await axios.get(`${gatewayOrigin}/health/ready`, { timeout: PROBE_TIMEOUT_MS }).then(
        () => true,
        () => false,
    );
    isProbing = false;
    record(isOnline);
}

export function watchConnectivity(): void {
    addNetworkStateListener(({ isConnected }) => (isConnected === false ? record(false) : checkConnectivity()));
}
