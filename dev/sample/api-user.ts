import type { Endpoint } from '@traklin/domain/core/endpoint';
import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from '@traklin/domain/endpoints';

export interface Credentials {
  email: string;
  password: string;
}

export interface ApiUser {
  id: string;
  callEndpoint<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointOutput<Name>>;
  uploadFile(input: EndpointInput<'uploadFile'>, bytes: Uint8Array): Promise<void>;
}

async function fetchJson<Body>(url: string, init: RequestInit): Promise<Body> {
  const response = await fetch(url, init);
  if (response.ok) return response.json();
  throw new Error(`${init.method} ${url} answered ${response.status}: ${await response.text()}`);
}

export function callEndpoint<Name extends EndpointName>(
  apiUrl: string,
  name: Name,
  input: EndpointInput<Name>,
  headers: Record<string, string> = {},
): Promise<EndpointOutput<Name>> {
  const { method, path } = endpoints[name] as Endpoint;
  const fields = input as Record<string, string>;
  const url = apiUrl + path.replace(/:(\w+)/g, (_match, field: string) => String(fields[field]));
  if (method === 'GET')
    return fetchJson(`${url}?${new URLSearchParams(fields)}`, { method, headers });
  return fetchJson(url, {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
}

export async function signInToApi(apiUrl: string, credentials: Credentials): Promise<ApiUser> {
  const { accessToken, user } = await callEndpoint(apiUrl, 'login', {
    ...credentials,
    deviceName: 'Sample data',
  });
  const headers = { Authorization: `Bearer ${accessToken}` };

  return {
    id: user.id,
    callEndpoint: (name, input) => callEndpoint(apiUrl, name, input, headers),
    async uploadFile(input, bytes) {
      const body = new FormData();
      for (const [name, value] of Object.entries(input)) {
        if (value !== undefined) body.append(name, String(value));
      }
      body.append('file', new Blob([new Uint8Array(bytes)]));
      await fetchJson(`${apiUrl}/files`, { method: 'POST', headers, body });
    },
  };
}
