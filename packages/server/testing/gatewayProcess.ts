import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BUILT_COMMAND = [process.execPath, fileURLToPath(new URL('../../../dist/cli.js', import.meta.url))];

export interface GatewayProcess {
    url: string;
    child: ChildProcess;
    /** All that it has printed. */
    output(): string;
    /** Signals it, and resolves with its exit code. */
    end(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built gateway as a process of its own: the demo on a free port, unless `environment` says otherwise. */
export async function spawnGateway(
    environment: Record<string, string>,
    [program = '', ...args] = BUILT_COMMAND,
): Promise<GatewayProcess> {
    const defaults = {
        GATEWAY_ORGANISATION: '',
        DATABASE_URL: '',
        GATEWAY_HOST: '',
        GATEWAY_PORT: '0',
        GATEWAY_SCAN_WORKERS: '1',
    };
    const child = spawn(program, args, {
        stdio: ['ignore', 'pipe', 'pipe'],
        env: { ...process.env, ...defaults, ...environment },
    });
    const kill = (): boolean => child.kill('SIGKILL');
    process.on('exit', kill);
    const exited = once(child, 'exit').finally(() => process.off('exit', kill));

    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
            stream.on('data', (text) => {
                output += text;
                const address = String(text).match(/is ready at (\S+)\/app/)?.[1];
                if (address) resolve(address);
            });
        }
        exited.then(() => reject(new Error(`The gateway stopped before it was ready: ${output}`)), reject);
    });
    return {
        url,
        child,
        output: () => output,
        async end(signal) {
            child.kill(signal);
            return (await exited)[0];
        },
    };
}
