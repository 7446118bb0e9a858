import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import { TransferQueueBadge } from '@/components/invoices/transfer-queue-badge';
import { TimeOffQueueBadge } from '@/components/time-off/time-off-queue-badge';
import type { IconName } from '@/constants/icons';
import type { englishTexts } from '@/locales/en';

interface MoreLink {
  name: keyof typeof englishTexts.navigation.more;
  icon: IconName;
  href: Href;
  /** Renders a `Badge` at the end of the row. */
  Badge?: ComponentType;
}

export const MORE_LINK_GROUPS: MoreLink[][] = [
  [
    { name: 'time', icon: 'stopwatch-outline', href: '/time' },
    { name: 'timeOff', icon: 'sunny-outline', href: '/time-off', Badge: TimeOffQueueBadge },
    { name: 'invoices', icon: 'receipt-outline', href: '/invoices', Badge: TransferQueueBadge },
    { name: 'assistant', icon: 'sparkles-outline', href: '/assistant' },
  ],
  [
    { name: 'availability', icon: 'calendar-outline', href: '/availability' },
    { name: 'people', icon: 'people-outline', href: '/people' },
    { name: 'settings', icon: 'settings-outline', href: '/settings' },
  ],
];
