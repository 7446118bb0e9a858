import type { Call } from '@traklin/domain/calls/records';
import type { Banner } from '@traklin/domain/notifications/banner';

import { isolateText } from '../../formats';
import type { Recipient } from '../../mail/recipients';
import { getCallPath } from './call-view';
import { callMailTexts } from './mail-texts';
import { createTimeFormats } from './time-formats';

type BannerKind = keyof typeof callMailTexts.en.headlines;

export function buildCallBanner(call: Call, recipient: Recipient, kind: BannerKind): Banner {
  const start = createTimeFormats(recipient).formatStart(call.startsAt);
  return {
    title: callMailTexts[recipient.language].headlines[kind],
    body: `${isolateText(call.title)} · ${start}`,
    path: kind === 'removed' ? '/calls' : getCallPath(call),
  };
}
