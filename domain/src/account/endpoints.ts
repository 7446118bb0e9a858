import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emailSchema, idInputSchema } from '../core/fields';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../core/roles';
import {
  changePasswordSchema,
  deleteAccountSchema,
  inviteUserSchema,
  loginSchema,
  logoutSchema,
  passwordResetSchema,
  refreshSchema,
  setPasswordSchema,
  updateMeSchema,
  updateStudioSchema,
  updateUserSchema,
} from './inputs';
import { updateMe, updateStudio } from './rules';
import { deviceSessionSchema, sessionGrantSchema } from './session';

const emptySchema = z.object({});

export const accountEndpoints = {
  login: defineEndpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    roles: 'public',
    input: loginSchema,
    output: sessionGrantSchema,
  }),
  refreshSession: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    roles: 'public',
    input: refreshSchema,
    output: sessionGrantSchema,
  }),
  logout: defineEndpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    roles: 'public',
    input: logoutSchema,
    output: emptySchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a password link, if the address has an account',
    roles: 'public',
    input: passwordResetSchema,
    output: emptySchema,
  }),
  setPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Finish a password reset or an invitation',
    roles: 'public',
    input: setPasswordSchema,
    output: z.object({ email: emailSchema }),
  }),
  changePassword: defineEndpoint({
    method: 'POST',
    path: '/me/password',
    summary: "Change the caller's password and end their other sessions",
    roles: ALL_ROLES,
    input: changePasswordSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Edit the caller's profile and preferences",
    roles: ALL_ROLES,
    input: updateMeSchema,
    rule: updateMe,
    worksOffline: true,
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account; the studio's records stay",
    roles: ALL_ROLES,
    input: deleteAccountSchema,
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/sessions',
    summary: "List the caller's signed-in devices",
    roles: ALL_ROLES,
    input: emptySchema,
    output: z.object({ sessions: z.array(deviceSessionSchema) }),
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: "Sign out one of the caller's devices",
    roles: ALL_ROLES,
    input: idInputSchema,
  }),
  inviteUser: defineEndpoint({
    method: 'POST',
    path: '/users',
    summary: 'Invite a person by mail; members may invite only clients',
    roles: STAFF_ROLES,
    input: inviteUserSchema,
  }),
  resendInvitation: defineEndpoint({
    method: 'POST',
    path: '/users/:id/invitation',
    summary: 'Mail a new invitation; members may do so only for clients',
    roles: STAFF_ROLES,
    input: idInputSchema,
  }),
  updateUser: defineEndpoint({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a person's role, name or phone number",
    roles: ADMIN_ROLES,
    input: updateUserSchema,
  }),
  deactivateUser: defineEndpoint({
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Deactivate a person and end their sessions',
    roles: ADMIN_ROLES,
    input: idInputSchema,
  }),
  reactivateUser: defineEndpoint({
    method: 'POST',
    path: '/users/:id/reactivate',
    summary: 'Let a deactivated person sign in again',
    roles: ADMIN_ROLES,
    input: idInputSchema,
  }),
  updateStudio: defineEndpoint({
    method: 'PATCH',
    path: '/studio',
    summary: "Edit the studio's details",
    roles: ADMIN_ROLES,
    input: updateStudioSchema,
    rule: updateStudio,
  }),
};
