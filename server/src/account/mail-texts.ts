import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { isStaff } from '@traklin/domain/core/roles';

import { isolateText } from '../formats';
import { type MailContent } from '../mail/content';
import type { LinkPurpose } from './password-links';

type BuildLinkMail = (values: {
  user: User;
  studioName: string;
  inviterName?: string;
  url: string;
}) => MailContent;

export const linkMailTexts: Record<Language, Record<LinkPurpose, BuildLinkMail>> = {
  en: {
    invitation: ({ user, studioName, inviterName, url }) => ({
      subject: `Join ${studioName} on Traklin`,
      heading: `Welcome, ${isolateText(user.displayName)}`,
      paragraphs: [
        inviterName
          ? `${isolateText(inviterName)} invited you to join ${isolateText(studioName)} on Traklin.`
          : `You are invited to join ${isolateText(studioName)} on Traklin.`,
        isStaff(user)
          ? 'The studio’s projects, items, hours and messages will be on your phone, also without a signal.'
          : 'Follow your project, approve items, see invoices and talk to the studio, all from your phone.',
      ],
      action: { label: 'Choose a password', url },
      footnote:
        'This link works once, within 14 days. If you did not expect it, you can ignore this message.',
    }),
    reset: ({ studioName, url }) => ({
      subject: 'Reset your Traklin password',
      heading: 'Reset your password',
      paragraphs: [
        `We received a request to reset the password of your account at ${isolateText(studioName)}.`,
      ],
      action: { label: 'Choose a new password', url },
      footnote:
        'This link works once, within an hour. If you did not ask for it, ignore this message and your password stays as it is.',
    }),
  },
  he: {
    invitation: ({ user, studioName, inviterName, url }) => ({
      subject: `הזמנה להצטרף אל ${studioName} ב־Traklin`,
      heading: `שלום ${isolateText(user.displayName)}`,
      paragraphs: [
        inviterName
          ? `קיבלת הזמנה מאת ${isolateText(inviterName)} להצטרף אל ${isolateText(studioName)} ב־Traklin.`
          : `קיבלת הזמנה להצטרף אל ${isolateText(studioName)} ב־Traklin.`,
        isStaff(user)
          ? 'הפרויקטים, הפריטים, השעות וההודעות של הסטודיו יהיו אצלך בטלפון, גם בלי קליטה.'
          : 'אפשר לעקוב אחרי הפרויקט, לאשר פריטים, לראות חשבוניות ולדבר עם הסטודיו, והכול מהטלפון.',
      ],
      action: { label: 'בחירת סיסמה', url },
      footnote: 'הקישור חד־פעמי ותקף ל־14 ימים. אם ההזמנה הגיעה אליך בטעות, אפשר להתעלם ממנה.',
    }),
    reset: ({ studioName, url }) => ({
      subject: 'איפוס הסיסמה ב־Traklin',
      heading: 'איפוס סיסמה',
      paragraphs: [`קיבלנו בקשה לאפס את הסיסמה של החשבון שלך אצל ${isolateText(studioName)}.`],
      action: { label: 'בחירת סיסמה חדשה', url },
      footnote: 'הקישור חד־פעמי ותקף לשעה. אם לא ביקשת אותו, אפשר להתעלם מההודעה והסיסמה לא תשתנה.',
    }),
  },
};
