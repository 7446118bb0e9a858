import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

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
    { name: 'timeOff', icon: 'sunny-outline', href: '/time-off' },
    { name: 'invoices', icon: 'receipt-outline', href: '/invoices' },
    { name: 'assistant', icon: 'sparkles-outline', href: '/assistant' },
  ],
  [
    { name: 'people', icon: 'people-outline', href: '/people' },
    { name: 'settings', icon: 'settings-outline', href: '/settings' },
  ],
];
