import axios from 'axios';
import { useAgent as getFilteringAgent } from 'request-filtering-agent';

export interface DownloadOptions {
  accept: string;
  /** Measured after decompression. */
  maxBytes: number;
  /** Aborts the whole download, including its redirects and a slow body. */
  signal: AbortSignal;
  isTrustedUrl?(url: URL): boolean;
}

export interface Download {
  /** The URL after redirects. */
  url: string;
  contentType: string;
  bytes: Uint8Array;
}

export const MAX_REDIRECT_COUNT = 5;

const USER_AGENT = 'Mozilla/5.0 (compatible; Traklin/1.0; product link preview)';

function sendRequest(url: URL, { accept, maxBytes, signal, isTrustedUrl }: DownloadOptions) {
  if (!/^https?:$/.test(url.protocol)) throw new Error(`Protocol ${url.protocol} is not allowed`);
  // The agent checks the address that the socket connects to, so DNS rebinding cannot evade it.
  const agent = isTrustedUrl?.(url) ? undefined : getFilteringAgent(url.href);
  return axios.get<Buffer>(url.href, {
    adapter: 'http',
    httpAgent: agent,
    httpsAgent: agent,
    // Behind HTTP_PROXY the agent would check the proxy's address instead of the shop's.
    proxy: false,
    headers: { Accept: accept, 'User-Agent': USER_AGENT },
    responseType: 'arraybuffer',
    maxContentLength: maxBytes,
    maxRedirects: 0,
    validateStatus: (status) => status < 400,
    signal,
  });
}

/** Downloads from a public http(s) address. Every redirect is checked like the first request. */
export async function downloadPublicUrl(url: string, options: DownloadOptions): Promise<Download> {
  let currentUrl = new URL(url);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const { status, headers, data } = await sendRequest(currentUrl, options);
    if (status < 300) {
      return { url: currentUrl.href, contentType: String(headers['content-type']), bytes: data };
    }
    if (!headers.location) throw new Error(`Status ${status} has no Location header`);
    currentUrl = new URL(headers.location, currentUrl);
  }
  throw new Error(`The redirect count exceeds ${MAX_REDIRECT_COUNT}`);
}
