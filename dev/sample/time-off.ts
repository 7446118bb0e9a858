import { addDays } from '@traklin/domain/core/dates';

import type { SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

const REQUESTS = [
  {
    role: 'member',
    type: 'vacation',
    dayOffset: 23,
    dayCount: 5,
    note: 'Design fair in Milan',
    status: 'pending',
  },
  {
    role: 'secondMember',
    type: 'other',
    dayOffset: 12,
    dayCount: 1,
    note: 'מעבר דירה',
    status: 'pending',
  },
  { role: 'member', type: 'sick', dayOffset: -32, dayCount: 2, note: '', status: 'approved' },
  { role: 'member', type: 'vacation', dayOffset: -60, dayCount: 3, note: '', status: 'rejected' },
  { role: 'admin', type: 'vacation', dayOffset: 44, dayCount: 7, note: '', status: 'approved' },
] as const;

export async function seedTimeOff({ users, today }: SampleContext): Promise<void> {
  for (const { role, type, dayOffset, dayCount, note, status } of REQUESTS) {
    const id = getSampleId('time-off', role, String(dayOffset));
    const startDate = addDays(today, dayOffset);
    const endDate = addDays(startDate, dayCount - 1);
    await users[role].callEndpoint('requestTimeOff', { id, startDate, endDate, type, note });
    if (status !== 'pending') await users.admin.callEndpoint('decideTimeOff', { id, status });
  }
}
