/** Fixed when the app is built. Without the setting, a development build talks to a gateway on the same machine. */
export const gatewayOrigin: string = (process.env.EXPO_PUBLIC_GATEWAY_URL ?? 'http://localhost:8787').replace(
    /\/+$/,
    '',
);
