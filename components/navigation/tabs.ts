import type { Role } from '@traklin/domain/core/roles';
import type { ComponentType } from 'react';

import { CallsBadge } from '@/components/calls/calls-badge';
import { UnreadBadge } from '@/components/messages/unread-badge';
import type { IconName } from '@/constants/icons';
import type { englishTexts } from '@/locales/en';

export interface Tab {
  routeName: string;
  labelKey: keyof typeof englishTexts.navigation.tabs;
  icon: IconName;
  activeIcon: IconName;
  /** Renders a `Badge` over the icon. */
  Badge?: ComponentType;
}

const callsTab: Tab = {
  routeName: 'calls',
  labelKey: 'calls',
  icon: 'calendar-outline',
  activeIcon: 'calendar',
  Badge: CallsBadge,
};

const messagesTab: Tab = {
  routeName: 'messages',
  labelKey: 'messages',
  icon: 'chatbubbles-outline',
  activeIcon: 'chatbubbles',
  Badge: UnreadBadge,
};

const STAFF_TABS: Tab[] = [
  { routeName: 'index', labelKey: 'projects', icon: 'albums-outline', activeIcon: 'albums' },
  { routeName: 'tracker', labelKey: 'tracker', icon: 'cube-outline', activeIcon: 'cube' },
  callsTab,
  messagesTab,
  { routeName: 'more', labelKey: 'more', icon: 'grid-outline', activeIcon: 'grid' },
];

const CLIENT_TABS: Tab[] = [
  { routeName: 'index', labelKey: 'home', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'my-items', labelKey: 'items', icon: 'bed-outline', activeIcon: 'bed' },
  messagesTab,
  callsTab,
  {
    routeName: 'my-invoices',
    labelKey: 'invoices',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
];

export function listTabs(role: Role): Tab[] {
  return role === 'client' ? CLIENT_TABS : STAFF_TABS;
}
