import type { Screen } from './screen';

export const assistantScreens: Screen[] = [
  { name: 'assistant', role: 'admin', route: '/assistant' },
  { name: 'assistant-hebrew-answers', role: 'secondMember', route: '/assistant' },
  { name: 'assistant-empty', role: 'member', route: '/assistant' },
  { name: 'assistant-client-empty', role: 'client', route: '/assistant' },
  {
    name: 'assistant-offline',
    role: 'hebrewClient',
    route: '/assistant',
    async steps(device) {
      await device.setOffline(true);
      await device.page.getByText(device.t('assistant.offline')).waitFor();
    },
  },
];
