import type { Language } from '@traklin/domain/account/session';
import { hasDeclined } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { CallerContext } from '../feature';
import { isolateText } from '../formats';
import { emitBanners } from '../notifications/notify-users';

const TITLES: Record<Language, (name: string) => string> = {
  en: (name) => `${name} is waiting in the call`,
  he: (name) => `${name} כבר בשיחה ומחכה לך`,
};

/** Someone who leaves and joins again within a minute is announced once. */
const bannerLimiter = new RateLimiterMemory({ points: 1, duration: 60 });

export async function announceWaitingMember(context: CallerContext, call: Call): Promise<void> {
  const { actor } = context;
  const { consumedPoints } = await bannerLimiter.penalty(`${call.id}/${actor.id}`);
  if (consumedPoints > 1) return;

  // The entry has been committed already.
  const scope = { ...context, afterCommit: (effect: () => unknown) => effect() };
  await emitBanners(scope, {
    userIds: call.participantIds.filter(
      (userId) => userId !== actor.id && !hasDeclined(call, userId),
    ),
    kind: 'calls',
    buildContent: ({ language }) => ({
      title: TITLES[language](isolateText(actor.displayName)),
      body: call.title,
      path: `/calls/${call.id}/room`,
    }),
  });
}
