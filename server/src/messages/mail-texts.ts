import type { Language } from '@traklin/domain/account/session';

import { isolateText } from '../formats';

interface MessageMailTexts {
  photo: string;
  openThread: string;
  formatUnreadCount(messageCount: number): string;
  formatSubject(projectName: string): string;
}

export const messageMailTexts: Record<Language, MessageMailTexts> = {
  en: {
    photo: 'Photo',
    openThread: 'Read and reply',
    formatUnreadCount: (messageCount) =>
      messageCount === 1
        ? 'You have an unread message'
        : `You have ${messageCount} unread messages`,
    formatSubject: (projectName) => `Unread messages in ${projectName}`,
  },
  he: {
    photo: 'תמונה',
    openThread: 'לקריאה ולתגובה',
    formatUnreadCount: (messageCount) =>
      messageCount === 1 ? 'יש לך הודעה שלא נקראה' : `יש לך ${messageCount} הודעות שלא נקראו`,
    formatSubject: (projectName) => `הודעות חדשות בפרויקט ${isolateText(projectName)}`,
  },
};
