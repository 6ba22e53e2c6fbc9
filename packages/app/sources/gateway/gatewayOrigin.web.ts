export const gatewayOrigin: string = window.location.origin;
