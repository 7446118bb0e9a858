import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from '@traklin/domain/endpoints';

interface RequestOptions {
  idempotencyKey?: string;
  headers?: Record<string, string>;
  /** The `file` part of an upload. */
  file?: Blob;
}

function encodeBody(fields, file: Blob | undefined) {
  if (!file)
    return new Blob([JSON.stringify(Object.fromEntries(fields))], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of fields) if (value !== null) form.append(name, String(value));
  form.append('file', file, 'upload');
  return form;
}

async function readBody(response: Response) {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Creates an HTTP client that calls endpoints by name, signed out unless `accessToken` is given. */
export function createTestClient(serverUrl: string, accessToken?: string) {
  /** Returns the response, whatever its status. `body` is parsed JSON, or else a Buffer. */
  async function request(name: EndpointName, input: object = {}, options: RequestOptions = {}) {
    const { method, path } = endpoints[name];
    const url = new URL(
      serverUrl + path.replace(/:(\w+)/g, (_match, field) => encodeURIComponent(input[field])),
    );
    const fields = Object.entries(input).filter(
      ([field, value]) => value !== undefined && !path.split('/').includes(`:${field}`),
    );
    if (method === 'GET') {
      for (const [field, value] of fields)
        if (value !== null) url.searchParams.set(field, String(value));
    }
    const response = await fetch(url, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
        ...options.headers,
      },
      body: method === 'GET' ? undefined : encodeBody(fields, options.file),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  /** Returns the response body, or throws an error with `status`, `code`, `fields` and `details`. */
  async function call<Name extends EndpointName>(
    name: Name,
    input?: EndpointInput<Name>,
    options?: RequestOptions,
  ): Promise<EndpointOutput<Name>> {
    const { status, body } = await request(name, input, options);
    if (status < 400) return body;
    const { message, ...error } = body.error;
    throw Object.assign(new Error(`${name} answered ${status}: ${message}`), { status, ...error });
  }

  return { request, call };
}
