import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';

import { parseResponse } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Called before the body of a successful response is read. */
  onHeaders?: (headers: Headers) => void;
}

export type SendRequest = (
  endpoint: Endpoint,
  input: Record<string, unknown>,
  options?: RequestOptions,
) => Promise<unknown>;

function buildQuery(fields: Record<string, unknown>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) query.append(name, String(value));
  }
  return query.toString();
}

/** Splits `input` into the path's parameters and the query or body. */
function buildRequest(endpoint: Endpoint, input: Record<string, unknown>) {
  const fields = { ...input };
  const path = endpoint.path.replace(/:(\w+)/g, (_match, parameter: string) => {
    delete fields[parameter];
    return encodeURIComponent(String(input[parameter]));
  });
  if (endpoint.method !== 'GET') return { path, body: JSON.stringify(fields) };
  const query = buildQuery(fields);
  return { path: query ? `${path}?${query}` : path };
}

/** Creates a function that resolves with an endpoint's JSON and rejects only with DomainError. */
export function createRequestSender(apiUrl: string, fetchResponse: typeof fetch): SendRequest {
  return async (endpoint, input, { headers, timeoutMs = REQUEST_TIMEOUT_MS, onHeaders } = {}) => {
    const { path, body } = buildRequest(endpoint, input);
    const route = `${endpoint.method} ${endpoint.path}`;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);

    let response: Response;
    let text: string;
    try {
      response = await fetchResponse(apiUrl + path, {
        method: endpoint.method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body,
        signal: controller.signal,
      });
      if (response.ok) onHeaders?.(response.headers);
      text = await response.text();
    } catch (error) {
      throw controller.signal.aborted
        ? new DomainError('request_timeout', `${route} exceeded timeoutMs ${timeoutMs}`)
        : new DomainError('no_connection', `${route} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
    return parseResponse(response.status, text, response.headers.get('Retry-After'));
  };
}
