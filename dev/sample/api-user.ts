import type { Endpoint } from '@traklin/domain/core/endpoint';
import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from '@traklin/domain/endpoints';

import { parseResponse } from '@/lib/api/errors';
import { createRequestSender } from '@/lib/api/http';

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

export async function callEndpoint<Name extends EndpointName>(
  apiUrl: string,
  name: Name,
  input: EndpointInput<Name>,
  headers?: Record<string, string>,
): Promise<EndpointOutput<Name>> {
  const sendRequest = createRequestSender(apiUrl, fetch);
  try {
    const output = await sendRequest(
      endpoints[name] as Endpoint,
      input as Record<string, unknown>,
      { headers },
    );
    return output as EndpointOutput<Name>;
  } catch (cause) {
    throw new Error(`${name} failed for ${JSON.stringify(input)}: ${cause}`, { cause });
  }
}

export async function signInToApi(apiUrl: string, credentials: Credentials): Promise<ApiUser> {
  const { accessToken, user } = await callEndpoint(apiUrl, 'login', {
    ...credentials,
    deviceName: 'Sample iPad',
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
      const response = await fetch(`${apiUrl}/files`, { method: 'POST', headers, body });
      parseResponse(response.status, await response.text());
    },
  };
}
