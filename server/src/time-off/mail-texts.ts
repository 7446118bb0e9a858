import type { Language } from '@traklin/domain/account/session';
import type { TimeOffRequest } from '@traklin/domain/time-off/records';

interface TimeOffMailTexts {
  formatRequestSubject(requesterName: string): string;
  decisionSubjects: Record<'approved' | 'rejected', string>;
  types: Record<TimeOffRequest['type'], string>;
  noteLabel: string;
  actionLabel: string;
}

export const timeOffMailTexts: Record<Language, TimeOffMailTexts> = {
  en: {
    formatRequestSubject: (requesterName) => `Time off requested by ${requesterName}`,
    decisionSubjects: {
      approved: 'Your time off was approved',
      rejected: 'Your time off was not approved',
    },
    types: { vacation: 'Vacation', sick: 'Sick leave', other: 'Time off' },
    noteLabel: 'Note',
    actionLabel: 'Open Time off',
  },
  he: {
    formatRequestSubject: (requesterName) => `בקשת חופשה מאת ${requesterName}`,
    decisionSubjects: { approved: 'בקשת החופשה שלך אושרה', rejected: 'בקשת החופשה שלך נדחתה' },
    types: { vacation: 'חופשה', sick: 'מחלה', other: 'היעדרות' },
    noteLabel: 'הערה',
    actionLabel: 'מעבר לחופשות',
  },
};
