import { accountErrors } from './account/errors';
import { callRoomErrors } from './call-room/errors';
import { callErrors } from './calls/errors';
import { coreErrors } from './core/errors';
import { fileErrors } from './files/errors';
import { invoiceErrors } from './invoices/errors';
import { itemErrors } from './items/errors';
import { messageErrors } from './messages/errors';
import { projectErrors } from './projects/errors';
import { roomErrors } from './rooms/errors';
import { syncErrors } from './sync/errors';
import { taskErrors } from './tasks/errors';
import { timeErrors } from './time/errors';
import { timeOffErrors } from './time-off/errors';

/** The HTTP status of every error code. */
export const errorStatuses = {
  ...coreErrors,
  ...accountErrors,
  ...callRoomErrors,
  ...callErrors,
  ...fileErrors,
  ...invoiceErrors,
  ...itemErrors,
  ...messageErrors,
  ...projectErrors,
  ...roomErrors,
  ...syncErrors,
  ...taskErrors,
  ...timeOffErrors,
  ...timeErrors,
};

export type ErrorCode = keyof typeof errorStatuses;
