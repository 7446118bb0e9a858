/** Each fault other than `none` has a probability of 1 in FAULTS.length. */
const FAULTS = [
  'dropRequest',
  'loseReply',
  'loseReply',
  'repeatRequest',
  'repeatOldWrite',
  'expireToken',
  'captivePortal',
  'serverError',
  ...Array(32).fill('none'),
];

/** Creates one phone's `fetch`, which injects faults between the real store and the real server. */
export function createNetwork(random, ledger) {
  const activeRequests = new Set();
  const acknowledgedRequests = [];

  async function forwardRequest(url, request) {
    const response = await fetch(url, request);
    return new Response(await response.arrayBuffer(), response);
  }

  async function sendWithFault(fault, url, request) {
    switch (fault) {
      case 'offline':
      case 'dropRequest':
        throw new TypeError('Simulated dropped request');
      case 'loseReply':
        await forwardRequest(url, request);
        throw new TypeError('Simulated lost reply');
      case 'repeatRequest':
        await forwardRequest(url, request);
        return forwardRequest(url, request);
      case 'repeatOldWrite': {
        const oldRequest = random.pickElement(acknowledgedRequests.slice(-10));
        if (oldRequest) await forwardRequest(...oldRequest);
        return forwardRequest(url, request);
      }
      case 'expireToken':
        return forwardRequest(url, {
          ...request,
          headers: { ...request.headers, Authorization: 'Bearer expired' },
        });
      case 'captivePortal':
        return new Response('<html>Accept the terms to continue</html>');
      case 'serverError':
        return Response.json({ error: { code: 'server_error', message: '' } }, { status: 500 });
      default:
        return forwardRequest(url, request);
    }
  }

  function pickFault() {
    if (network.isOffline) return 'offline';
    return network.hasFaults ? random.pickElement(FAULTS) : 'none';
  }

  const network = {
    isOffline: false,
    hasFaults: false,
    waitForRequests: () => Promise.allSettled(activeRequests),

    async fetchResponse(url, request) {
      const fault = pickFault();
      ledger.countEvent(`request.${fault}`);
      const pendingResponse = sendWithFault(fault, url, request);
      activeRequests.add(pendingResponse);
      const response = await pendingResponse.finally(() => activeRequests.delete(pendingResponse));

      const writeKey = request.headers?.['Idempotency-Key'];
      if (writeKey && response.ok && fault !== 'captivePortal') {
        ledger.recordAcknowledgement(writeKey);
        acknowledgedRequests.push([url, request]);
      }
      return response;
    },
  };
  return network;
}
