/** Stops the start with one line that says what to change. */
export class SetupError extends Error {}

/** Turns a failure to listen into advice on the settings to change. */
export function cannotListen(
    { host, port }: { host: string; port: number },
    settingNames: string,
): (error: NodeJS.ErrnoException) => never {
    return (error) => {
        if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
        throw new SetupError(`Can't listen on ${host}:${port} (${error.code}); change ${settingNames}`);
    };
}
