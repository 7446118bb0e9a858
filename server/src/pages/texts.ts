import type { Language } from '@traklin/domain/account/session';

const englishTexts = {
  openTitle: 'Continue in the app',
  openIntro: 'This link opens on a phone that has Traklin installed.',
  openApp: 'Open Traklin',
  getApp: 'Don’t have the app yet?',
  askStudio: 'Don’t have the app yet? Ask your studio for the download link.',
  failureTitle: 'Something went wrong',
  failureIntro: 'Open the link from your email again in a moment.',
};

const hebrewTexts: typeof englishTexts = {
  openTitle: 'ממשיכים באפליקציה',
  openIntro: 'הקישור נפתח בטלפון שמותקנת בו אפליקציית Traklin.',
  openApp: 'פתיחת Traklin',
  getApp: 'עוד אין לך את האפליקציה?',
  askStudio: 'עוד אין לך את האפליקציה? אפשר לבקש מהסטודיו קישור להורדה.',
  failureTitle: 'משהו השתבש',
  failureIntro: 'אפשר לפתוח שוב את הקישור מהמייל בעוד רגע.',
};

export const pageTexts: Record<Language, typeof englishTexts> = {
  en: englishTexts,
  he: hebrewTexts,
};
