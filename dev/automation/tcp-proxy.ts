import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `targetUrl`, so that one device's API and socket can be cut. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isBlocked = false;

  const server = net.createServer({ noDelay: true }, (socket) => {
    if (isBlocked) return socket.resetAndDestroy();
    sockets.add(socket);
    const target = net.connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setBlocked(shouldBlock: boolean): void {
    isBlocked = shouldBlock;
    if (shouldBlock) for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setBlocked,
    close() {
      setBlocked(true);
      server.close();
    },
  };
}
