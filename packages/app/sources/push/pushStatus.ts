/** `unsupported` is a browser. */
export type PushStatus = 'registered' | 'undetermined' | 'denied' | 'failed' | 'unsupported';
