import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@traklin/domain/account/inputs';
import type { Language } from '@traklin/domain/account/session';

import { isolateText } from '../../formats';

const englishTexts = {
  invitationTitle: (studioName: string) => `Join ${isolateText(studioName)}`,
  invitationIntro: 'Choose a password. You will sign in to the app with it and your email address.',
  resetTitle: 'Choose a new password',
  resetIntro: 'Saving it signs you out on all your devices.',
  email: 'Email',
  password: 'New password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  passwordError: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
  showPassword: 'Show password',
  save: 'Save password',
  savedTitle: 'Your password is saved',
  savedIntro: (email: string) => `Open Traklin on your phone and sign in as ${isolateText(email)}.`,
  expiredTitle: 'This link has expired',
  expiredIntro: 'We can send a new one to the same address.',
  invalidTitle: 'This link no longer works',
  invalidIntro: 'It has been used or is incomplete. Enter your email address to get a new one.',
  emailError: 'Enter an address such as name@example.com.',
  rateLimitError: 'Too many links were requested. Use the latest one, or try again in an hour.',
  sendLink: 'Send a new link',
  signIn: 'I already have a password',
  sentTitle: 'Check your email',
  sentIntro: 'If the address has an account, a new link is on its way. It can take a minute.',
};

const hebrewTexts: typeof englishTexts = {
  invitationTitle: (studioName) => `הצטרפות אל ${isolateText(studioName)}`,
  invitationIntro: 'נשאר רק לבחור סיסמה. איתה ועם כתובת האימייל שלך מתחברים לאפליקציה.',
  resetTitle: 'בחירת סיסמה חדשה',
  resetIntro: 'שמירת הסיסמה תנתק את החשבון מכל המכשירים.',
  email: 'אימייל',
  password: 'סיסמה חדשה',
  passwordHint: `${MIN_PASSWORD_LENGTH} תווים לפחות.`,
  passwordError: `הסיסמה צריכה להכיל ${MIN_PASSWORD_LENGTH} עד ${MAX_PASSWORD_LENGTH} תווים.`,
  showPassword: 'הצגת הסיסמה',
  save: 'שמירת הסיסמה',
  savedTitle: 'הסיסמה נשמרה',
  savedIntro: (email) => `אפשר לפתוח את Traklin בטלפון ולהתחבר עם ${isolateText(email)}.`,
  expiredTitle: 'תוקף הקישור פג',
  expiredIntro: 'אפשר לקבל קישור חדש לאותה כתובת.',
  invalidTitle: 'הקישור כבר לא פעיל',
  invalidIntro: 'כבר נעשה בו שימוש, או שחסר בו חלק. יש להזין כתובת אימייל כדי לקבל קישור חדש.',
  emailError: `יש להזין כתובת כמו ${isolateText('name@example.com')}.`,
  rateLimitError: 'נשלחו יותר מדי בקשות. אפשר להשתמש בקישור האחרון או לנסות שוב בעוד שעה.',
  sendLink: 'שליחת קישור חדש',
  signIn: 'כבר יש לי סיסמה',
  sentTitle: 'כדאי לבדוק את המייל',
  sentIntro: 'אם יש חשבון עם הכתובת הזו, קישור חדש כבר בדרך. זה יכול לקחת דקה.',
};

export const passwordPageTexts: Record<Language, typeof englishTexts> = {
  en: englishTexts,
  he: hebrewTexts,
};
