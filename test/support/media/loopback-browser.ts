import { getChromiumOptions } from '../../../dev/chromium';

const ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-gpu',
  '--disable-quic',
  '--no-proxy-server',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,DialMediaRouteProvider',
];

/** With `restrictToRelay` and `startTurnServer`, these options keep every packet on loopback. */
export function getLoopbackChromiumOptions() {
  return { ...getChromiumOptions(), args: ARGUMENTS };
}

/** Runs in the page. */
function wrapPeerConnection() {
  window.peerConnections = [];
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(PeerConnection, [configuration]) {
      const connection = new PeerConnection({ ...configuration, iceTransportPolicy: 'relay' });
      window.peerConnections.push(connection);
      return connection;
    },
  });
}

/** Limits the page's peer connections to the relay, and lists them in `window.peerConnections`. */
export async function restrictToRelay(page) {
  await page.addInitScript(wrapPeerConnection);
  await page.evaluate(wrapPeerConnection);
}
