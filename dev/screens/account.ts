import { SAMPLE_PEOPLE } from '../sample/people';
import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const TEAM_ROUTE = `/projects/${SAMPLE_PROJECT_IDS.penthouse}/team`;

export const accountScreens: Screen[] = [
  { name: 'account-sign-in', role: 'signedOut', route: '/sign-in' },
  {
    name: 'account-sign-in-errors',
    role: 'signedOut',
    route: '/sign-in?email=maya',
    steps: (device) => device.pressButton(device.t('account.signIn.submit')),
  },
  { name: 'account-forgot-password', role: 'signedOut', route: '/forgot-password' },
  { name: 'account-profile', role: 'admin', route: '/settings/profile' },
  {
    name: 'account-time-zone',
    role: 'admin',
    route: '/settings/profile',
    steps: (device) => device.pressButton(new RegExp(device.t('account.timeZone'))),
  },
  {
    name: 'account-change-password',
    role: 'admin',
    route: '/settings',
    steps: (device) => device.pressButton(device.t('account.changePassword.title')),
  },
  { name: 'account-devices', role: 'admin', route: '/settings/devices' },
  { name: 'account-studio', role: 'admin', route: '/settings/studio' },
  { name: 'account-people', role: 'admin', route: '/people' },
  {
    name: 'account-person',
    role: 'admin',
    route: '/people',
    steps: (device) => device.pressButton(new RegExp(SAMPLE_PEOPLE.member.displayName)),
  },
  {
    name: 'account-invite',
    role: 'admin',
    route: '/people',
    steps: (device) => device.pressButton(device.t('account.invite.title')),
  },
  { name: 'account-project-team', role: 'admin', route: TEAM_ROUTE },
  {
    name: 'account-project-add-client',
    role: 'admin',
    route: TEAM_ROUTE,
    steps: (device) => device.pressButton(device.t('account.team.clientUserIds.add')),
  },
  {
    name: 'account-sign-out',
    role: 'client',
    route: '/settings',
    steps: (device) => device.pressButton(device.t('account.signOut.action')),
  },
  {
    name: 'account-delete',
    role: 'client',
    route: '/settings',
    steps: (device) => device.pressButton(device.t('account.deleteAccount.title')),
  },
];
