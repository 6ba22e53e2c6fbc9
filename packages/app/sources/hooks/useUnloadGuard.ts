/** Only a browser tab can be reloaded or closed with a question first; see the web twin. */
export function useUnloadGuard(_hasChanges: boolean): void {}
