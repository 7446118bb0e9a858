import { endpoints, type EndpointName } from '@traklin/domain/endpoints';
import type { ErrorCode } from '@traklin/domain/error-codes';
import { z } from 'zod';

import type { LocalPath } from '@/lib/device/local-files';

type OfflineEndpointName = {
  [Name in EndpointName]: true extends (typeof endpoints)[Name]['worksOffline'] ? Name : never;
}[EndpointName];

export function isOfflineEndpoint(name: string): name is OfflineEndpointName {
  return endpoints[name as EndpointName].worksOffline === true;
}

/** The endpoints that the outbox can hold. The Sync screen needs a text in `sync.writes` for each. */
export const QUEUED_ENDPOINT_NAMES = [
  'uploadFile',
  ...Object.keys(endpoints).filter(isOfflineEndpoint),
] as const;

const isString = (value: unknown) => typeof value === 'string';

export const outboxEntrySchema = z.object({
  /** The position in the outbox. An edit keeps it. */
  sequence: z.number(),
  /** The idempotency key. */
  key: z.string(),
  endpointName: z.enum(QUEUED_ENDPOINT_NAMES),
  input: z.record(z.string(), z.unknown()),
  queuedAt: z.string(),
  /** The name of the record concerned, kept because a deleted record cannot be looked up. */
  subject: z.string(),
  /** The records that the rule changed when the entry was queued. */
  changedIds: z.array(z.string()),
  /** Every id in `input`. */
  referencedIds: z.array(z.string()),
  /** The queued bytes. Present only for an upload. */
  uploadPath: z.custom<LocalPath>(isString).optional(),
  /** Present once the server has refused the entry, which then waits for the user. */
  rejection: z
    .object({
      code: z.custom<ErrorCode>(isString),
      fields: z.record(z.string(), z.string()).optional(),
      details: z.record(z.string(), z.unknown()).optional(),
    })
    .optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type Write = Pick<OutboxEntry, 'key' | 'endpointName' | 'input' | 'queuedAt' | 'uploadPath'>;

/** The app makes these writes by itself: they are never shown, and a rejected one is dropped. */
export function isBackgroundWrite(write: Write): boolean {
  return write.endpointName === 'markThreadRead';
}
