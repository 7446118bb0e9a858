import { getThreadId } from '@traklin/domain/messages/threads';

import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const CLIENT_THREAD_ROUTE = `/threads/${getThreadId(SAMPLE_PROJECT_IDS.penthouse, 'client')}`;
const TEAM_THREAD_ROUTE = `/threads/${getThreadId(SAMPLE_PROJECT_IDS.penthouse, 'team')}`;

export const messageScreens: Screen[] = [
  { name: 'messages-list', role: 'admin', route: '/messages' },
  { name: 'messages-client-thread', role: 'admin', route: CLIENT_THREAD_ROUTE },
  { name: 'messages-team-thread', role: 'admin', route: TEAM_THREAD_ROUTE },
  {
    name: 'messages-actions',
    role: 'admin',
    route: TEAM_THREAD_ROUTE,
    steps: (device) => device.pressButton(/service lift/),
  },
  { name: 'messages-portal-list', role: 'client', route: '/messages' },
  { name: 'messages-portal-thread', role: 'client', route: CLIENT_THREAD_ROUTE },
  { name: 'notifications', role: 'admin', route: '/settings/notifications' },
];
