import type { z } from 'zod';

import type { Role } from './roles';
import type { RecordChanges, RuleContext } from './rule';

export interface Endpoint<
  InputSchema extends z.ZodObject = z.ZodObject,
  OutputSchema extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** An Express path. Each `:parameter` is also a field of `input`. */
  path: string;
  summary: string;
  /** `public` needs no access token. */
  roles: readonly Role[] | 'public';
  /** Path parameters together with the query (GET) or the body (other methods). */
  input: InputSchema;
  /** The response body. When absent, the endpoint answers a WriteReply. */
  output?: OutputSchema;
  /** `upload` takes multipart form data and `download` answers file bytes. The default is JSON. */
  transfer?: 'upload' | 'download';
  /** When true the phone queues the write in its outbox, which requires `rule`. */
  worksOffline?: boolean;
  /** When absent, the server feature supplies its own handler. */
  rule?(input: z.output<InputSchema>, context: RuleContext): RecordChanges;
}

export function defineEndpoint<
  InputSchema extends z.ZodObject,
  OutputSchema extends z.ZodType = never,
  WorksOffline extends boolean = false,
>(endpoint: Endpoint<InputSchema, OutputSchema> & { worksOffline?: WorksOffline }) {
  return endpoint;
}
