import type { Language } from '@traklin/domain/account/session';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { PublicContext } from '../feature';
import { enqueueJob, type Job } from '../jobs/job';
import { loadRecipients } from '../mail/recipients';
import { sendMail } from '../mail/send-mail';
import { LINK_REQUESTS, NETWORK_LINK_REQUESTS } from './limits';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { loadStudio } from './load-session';
import { linkMailTexts } from './mail-texts';
import { hashToken } from './opaque-tokens';
import { buildPasswordUrl, createPasswordLink } from './password-links';
import { passwordLinks, users } from './tables';

/** Past this a request sends nothing, and the links already in the user's inbox still work. */
const MAX_VALID_LINK_COUNT = 10;

interface LinkRequest {
  email: string;
  language?: Language;
  /** Present when staff asked for the mail. */
  inviterName?: string;
}

/**
 * Mails an invitation to an invited user and a reset link to an active one. The job, not the
 * request, looks the address up and makes the token: so a request takes the same time for every
 * address, and the queue holds no token.
 */
export const sendPasswordLinkJob: Job<LinkRequest> = {
  name: 'send_password_link',
  async run({ email, language: requestLanguage, inviterName }, services) {
    const { db, settings } = services;
    const [user] = await loadRecipients(db, eq(users.email, email));
    if (!user || (inviterName && user.status !== 'invited')) return;
    const validLinkCount = await db.$count(
      passwordLinks,
      and(eq(passwordLinks.userId, user.id), gt(passwordLinks.expiresAt, sql`now()`)),
    );
    if (!inviterName && validLinkCount >= MAX_VALID_LINK_COUNT) return;

    const { name: studioName } = await loadStudio(db, user.studioId);
    const language = user.locale === 'system' ? (requestLanguage ?? user.language) : user.locale;
    const purpose = user.status === 'invited' ? 'invitation' : 'reset';
    const token = await createPasswordLink(db, user.id, purpose);
    const url = buildPasswordUrl(settings.publicUrl, token);
    const content = linkMailTexts[language][purpose]({ user, studioName, inviterName, url });
    try {
      await sendMail(services, {
        to: { name: user.displayName, address: email },
        language,
        studioName,
        content,
      });
    } catch (error) {
      await db.delete(passwordLinks).where(eq(passwordLinks.hash, hashToken(token)));
      throw error;
    }
  },
};

export async function requestPasswordReset(
  input: ParsedInput<'requestPasswordReset'>,
  { services, clientNetwork }: PublicContext,
) {
  await consumeRateLimit(services, LINK_REQUESTS, `${clientNetwork}/${input.email}`);
  await consumeRateLimit(services, NETWORK_LINK_REQUESTS, clientNetwork);
  await enqueueJob(services.db, sendPasswordLinkJob, input);
  return {};
}
