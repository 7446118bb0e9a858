import { once } from 'node:events';

import express from 'express';

/** Serves `router` on a free loopback port and records the path of each request. */
export async function startLoopbackServer(router) {
  const requestedPaths = [];
  const httpServer = express().use(router).listen(0, '127.0.0.1');
  httpServer.prependListener('request', (request) => requestedPaths.push(request.url));
  await once(httpServer, 'listening');
  const { port } = httpServer.address();

  function stop() {
    httpServer.close();
    httpServer.closeAllConnections();
  }
  return { url: `http://127.0.0.1:${port}`, port, requestedPaths, stop };
}
