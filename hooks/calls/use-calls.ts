import type { User } from '@traklin/domain/account/records';
import type { Call } from '@traklin/domain/calls/records';
import { listFollowingCalls } from '@traklin/domain/calls/series';
import { shallowEqual } from 'react-redux';

import { useNow } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedCalls } from '@/store/calls/selectors';
import { selectRecord } from '@/store/records/selectors';

export function useSortedCalls(projectId: string | null): Call[] {
  return useStoreSelector((state) => selectSortedCalls(state, projectId));
}

export function useParticipants(userIds: readonly string[]): User[] {
  return useStoreSelector(
    (state) => userIds.flatMap((userId) => selectRecord(state, 'users', userId) ?? []),
    shallowEqual,
  );
}

export function useHasFollowingCalls(call: Call): boolean {
  const seriesCalls = useRecords('calls', { seriesId: call.seriesId });
  return listFollowingCalls(call, seriesCalls, useNow()).length > 0;
}
