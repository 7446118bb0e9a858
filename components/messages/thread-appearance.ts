import type { Thread } from '@traklin/domain/messages/records';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export const THREAD_APPEARANCE: Record<Thread['kind'], { icon: IconName; tone: Tone }> = {
  team: { icon: 'lock-closed-outline', tone: 'accent' },
  client: { icon: 'people-outline', tone: 'warning' },
};
