import type { User } from './records';

type RequiredFields = 'id' | 'studioId' | 'role' | 'displayName' | 'email' | 'timeZone';

/** Returns an invited user with the default preferences. */
export function buildUser(fields: Pick<User, RequiredFields> & Partial<User>): User {
  return {
    status: 'invited',
    phone: '',
    locale: 'system',
    appLock: false,
    workingHours: null,
    callBufferMin: 15,
    callNoticeHours: 24,
    callReminderMin: 15,
    mutedNotifications: [],
    ...fields,
  };
}
