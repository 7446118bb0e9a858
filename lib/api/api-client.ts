import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import { endpoints } from '@traklin/domain/endpoints';
import { NEXT_CURSOR_HEADER, type SyncPage } from '@traklin/domain/sync/page';
import { z } from 'zod';

import type { LocalFiles, UploadRequest } from '@/lib/device/local-files';

import { hasErrorCode, parseResponse } from './errors';
import type { RequestOptions, SendRequest } from './http';
import type { TokenManager } from './token-manager';

const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

// Only the envelopes are checked: parsing each record would double the time of a first sync.
const byKindSchema = z.record(z.string(), z.custom<unknown[]>(Array.isArray));
const writeEnvelopeSchema = z.looseObject({ records: byKindSchema, removed: byKindSchema });
const pageEnvelopeSchema = writeEnvelopeSchema.extend({
  cursor: z.string(),
  more: z.boolean(),
  replace: z.array(z.string()),
});

type RequestHeaders = Record<string, string>;
type Upload = Pick<UploadRequest, 'path' | 'mimeType' | 'fields' | 'onProgress' | 'signal'>;

interface ApiClientOptions {
  apiUrl: string;
  files: Pick<LocalFiles, 'upload'>;
  sendRequest: SendRequest;
  tokenManager: TokenManager;
}

function parseReply(schema: z.ZodType, body: unknown): unknown {
  const reply = schema.safeParse(body);
  if (reply.success) return reply.data;
  const fieldPaths = reply.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new DomainError('server_unavailable', `The reply has invalid fields: ${fieldPaths}`);
}

function buildAuthorization(tokens: { accessToken: string }): RequestHeaders {
  return { Authorization: `Bearer ${tokens.accessToken}` };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient({ apiUrl, files, sendRequest, tokenManager }: ApiClientOptions) {
  /** Runs a file transfer with the bearer header, and once more after a refresh if it gets 401. */
  async function sendAuthorized<Result extends { status: number }>(
    sendTransfer: (headers: RequestHeaders) => Promise<Result>,
  ): Promise<Result> {
    const tokens = tokenManager.requireTokens();
    const result = await sendTransfer(buildAuthorization(tokens));
    if (result.status !== 401) return result;
    return sendTransfer(buildAuthorization(await tokenManager.refreshTokens(tokens)));
  }

  const requestJson: SendRequest = async (endpoint, input, options) => {
    if (endpoint.roles === 'public') return sendRequest(endpoint, input, options);

    const sendWithHeaders = (headers: RequestHeaders) =>
      sendRequest(endpoint, input, { ...options, headers: { ...options?.headers, ...headers } });
    const tokens = tokenManager.requireTokens();
    try {
      return await sendWithHeaders(buildAuthorization(tokens));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      return sendWithHeaders(buildAuthorization(await tokenManager.refreshTokens(tokens)));
    }
  };

  return {
    sendAuthorized,

    async requestEndpoint(
      endpoint: Endpoint,
      input: Record<string, unknown>,
      idempotencyKey?: string,
    ): Promise<unknown> {
      const headers = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : undefined;
      const body = await requestJson(endpoint, input, { headers });
      return parseReply(endpoint.output ?? writeEnvelopeSchema, body);
    },

    /** `onNextCursor` is called before the body is read, when another page follows. */
    async pullPage(
      cursor: string | null,
      timeoutMs: number,
      onNextCursor: (cursor: string) => void,
    ) {
      const options: RequestOptions = {
        timeoutMs,
        onHeaders(headers) {
          const nextCursor = headers.get(NEXT_CURSOR_HEADER);
          if (nextCursor) onNextCursor(nextCursor);
        },
      };
      const body = await requestJson(endpoints.pullChanges, { cursor }, options);
      return parseReply(pageEnvelopeSchema, body) as SyncPage;
    },

    async uploadFile(upload: Upload, idempotencyKey: string): Promise<void> {
      const response = await sendAuthorized((headers) =>
        files
          .upload({
            ...upload,
            url: apiUrl + endpoints.uploadFile.path,
            headers: { ...headers, 'Idempotency-Key': idempotencyKey },
            timeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
          })
          .catch((error: unknown) => {
            throw new DomainError('no_connection', `The upload failed: ${String(error)}`);
          }),
      );
      parseReply(writeEnvelopeSchema, parseResponse(response.status, response.body));
    },
  };
}
