import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { request } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createOutbound } from './outbound';

test.each(['http://', ''])('goes through the proxy %shost:port, except to loopback', async (scheme) => {
    // One server is both the proxy and every tunnel's far end.
    const tunnels: (string | undefined)[] = [];
    const server = createServer(({ headers }, response) => response.end(headers.host));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;
    server.on('connect', ({ url }, socket) => {
        tunnels.push(url);
        socket.write('HTTP/1.1 200 OK\r\n\r\n');
        socket.pipe(connect(port, '127.0.0.1')).pipe(socket);
    });
    const dispatcher = createOutbound({ HTTP_PROXY: `${scheme}127.0.0.1:${port}` });
    onTestFinished(() => server.close().closeAllConnections());

    for (const host of ['models.invalid:8000', `127.0.0.1:${port}`, `localhost:${port}`]) {
        expect(await (await request(`http://${host}`, { dispatcher })).body.text()).toBe(host);
    }
    expect(tunnels).toEqual(['models.invalid:8000']);
});
