import type { TimeOffRequest } from '@traklin/domain/time-off/records';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export const TYPE_ICONS: Record<TimeOffRequest['type'], IconName> = {
  vacation: 'sunny-outline',
  sick: 'medkit-outline',
  other: 'calendar-clear-outline',
};

export const STATUS_TONES: Record<TimeOffRequest['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
