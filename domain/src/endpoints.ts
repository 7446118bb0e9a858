import type { z } from 'zod';

import { accountEndpoints } from './account/endpoints';
import { assistantEndpoints } from './assistant/endpoints';
import { callRoomEndpoints } from './call-room/endpoints';
import { callEndpoints } from './calls/endpoints';
import { fileEndpoints } from './files/endpoints';
import { invoiceEndpoints } from './invoices/endpoints';
import { itemEndpoints } from './items/endpoints';
import { messageEndpoints } from './messages/endpoints';
import { milestoneEndpoints } from './milestones/endpoints';
import { projectEndpoints } from './projects/endpoints';
import { roomEndpoints } from './rooms/endpoints';
import { shareImportEndpoints } from './share-import/endpoints';
import { syncEndpoints } from './sync/endpoints';
import { taskEndpoints } from './tasks/endpoints';
import { timeOffEndpoints } from './time-off/endpoints';
import { timeEndpoints } from './time/endpoints';
import type { WriteReply } from './records';

/** Every endpoint by name. Outboxes store these names, so renaming one needs a migration. */
export const endpoints = {
  ...accountEndpoints,
  ...assistantEndpoints,
  ...callRoomEndpoints,
  ...callEndpoints,
  ...fileEndpoints,
  ...invoiceEndpoints,
  ...itemEndpoints,
  ...messageEndpoints,
  ...milestoneEndpoints,
  ...projectEndpoints,
  ...roomEndpoints,
  ...shareImportEndpoints,
  ...syncEndpoints,
  ...taskEndpoints,
  ...timeOffEndpoints,
  ...timeEndpoints,
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** The input that a caller supplies. */
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;

/** The input after validation, with defaults applied. */
export type ParsedInput<Name extends EndpointName> = z.output<Endpoints[Name]['input']>;

export type EndpointOutput<Name extends EndpointName> = Endpoints[Name]['output'] extends undefined
  ? WriteReply
  : z.output<NonNullable<Endpoints[Name]['output']>>;
