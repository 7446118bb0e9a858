import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { ADMIN_ROLES, STAFF_ROLES } from '../core/roles';
import { decideTimeOffSchema, requestTimeOffSchema } from './inputs';
import { decideTimeOff, requestTimeOff, withdrawTimeOff } from './rules';

export const timeOffEndpoints = {
  requestTimeOff: defineEndpoint({
    method: 'POST',
    path: '/time-off',
    summary: 'Request time off',
    roles: STAFF_ROLES,
    input: requestTimeOffSchema,
    rule: requestTimeOff,
    worksOffline: true,
  }),
  decideTimeOff: defineEndpoint({
    method: 'POST',
    path: '/time-off/:id/decision',
    summary: 'Approve or reject a pending time-off request',
    roles: ADMIN_ROLES,
    input: decideTimeOffSchema,
    rule: decideTimeOff,
    worksOffline: true,
  }),
  withdrawTimeOff: defineEndpoint({
    method: 'POST',
    path: '/time-off/:id/withdraw',
    summary: 'Withdraw your own pending time-off request',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: withdrawTimeOff,
    worksOffline: true,
  }),
};
