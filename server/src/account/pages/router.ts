import { passwordResetSchema, setPasswordSchema } from '@traklin/domain/account/inputs';
import { DomainError } from '@traklin/domain/core/domain-error';
import express, { type Request, type Response, type Router } from 'express';
import { z } from 'zod';

import { getClientNetwork } from '../../http/client-network';
import { getBrowserLanguage, sendPage } from '../../pages/layout';
import type { Services } from '../../services';
import { requestPasswordReset } from '../link-mail';
import { loadStudio } from '../load-session';
import { findPasswordLink, setPassword } from '../password-links';
import {
  buildExpiredLinkPage,
  buildInvalidLinkPage,
  buildLinkSentPage,
  buildPasswordFormPage,
  buildPasswordSavedPage,
} from './views';

const textFieldSchema = z.string().catch('');
const formSchema = z.object({
  token: textFieldSchema,
  password: textFieldSchema,
  email: textFieldSchema,
  // A browser that reports an unknown zone must still be able to save the password.
  timeZone: setPasswordSchema.shape.timeZone.catch(undefined),
});

/** Finds the link of `token`. As in the app, the `system` locale follows the device. */
async function findLocalizedLink(services: Services, request: Request, token: string) {
  const link = await findPasswordLink(services.db, token);
  if (link?.recipient.locale !== 'system') return link;
  const language = getBrowserLanguage(request, link.recipient.language);
  return { ...link, recipient: { ...link.recipient, language } };
}

/** Shows the form on GET and saves it on POST, so that a mail scanner cannot use a link up. */
async function handlePasswordPage(
  services: Services,
  request: Request,
  response: Response,
): Promise<void> {
  const isSubmission = request.method === 'POST';
  const { token, password, timeZone } = formSchema.parse({
    ...(isSubmission ? request.body : request.query),
  });
  const link = await findLocalizedLink(services, request, token);
  if (!link)
    return sendPage(response.status(410), buildInvalidLinkPage(getBrowserLanguage(request)));
  if (link.isExpired)
    return sendPage(response.status(410), buildExpiredLinkPage(link.recipient.language, token));

  const input = setPasswordSchema.safeParse({ token, password, timeZone });
  if (isSubmission && input.success) {
    await setPassword(input.data, { services });
    return sendPage(response, buildPasswordSavedPage(link.recipient, services.settings));
  }
  const { name: studioName } = await loadStudio(services.db, link.recipient.studioId);
  sendPage(
    response.status(isSubmission ? 400 : 200),
    buildPasswordFormPage({ ...link, studioName, token, hasError: isSubmission }),
  );
}

/** Mails a new link to the owner of an expired one, or to a typed address. */
async function handleLinkRequest(
  services: Services,
  request: Request,
  response: Response,
): Promise<void> {
  const { token, email: typedEmail } = formSchema.parse({ ...request.body });
  const link = await findLocalizedLink(services, request, token);
  const language = link?.recipient.language ?? getBrowserLanguage(request);
  const input = passwordResetSchema.safeParse({
    email: link?.recipient.email ?? typedEmail,
    language,
  });
  if (!input.success)
    return sendPage(response.status(400), buildInvalidLinkPage(language, typedEmail, 'emailError'));

  try {
    await requestPasswordReset(input.data, { services, clientNetwork: getClientNetwork(request) });
    sendPage(response, buildLinkSentPage(language));
  } catch (error) {
    if (!(error instanceof DomainError) || error.code !== 'rate_limited') throw error;
    sendPage(response.status(429), buildInvalidLinkPage(language, typedEmail, 'rateLimitError'));
  }
}

export function createPasswordPageRouter(services: Services): Router {
  const parseForm = express.urlencoded({ limit: '16kb' });
  return express
    .Router({ strict: true })
    .get('/password', (request, response) => handlePasswordPage(services, request, response))
    .post('/password', parseForm, (request, response) =>
      handlePasswordPage(services, request, response),
    )
    .post('/password-link', parseForm, (request, response) =>
      handleLinkRequest(services, request, response),
    );
}
