import { isUpcomingCall } from '@traklin/domain/calls/timing';
import { isStaff } from '@traklin/domain/core/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSortedCalls } from '@/hooks/calls/use-calls';
import { useCurrentUser } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-clock';

import { CallRow } from './call-row';

const MAX_CALL_COUNT = 3;

export function UpcomingCallsSection({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  // A client's Home also shows their calls that belong to no project.
  const calls = useSortedCalls(isStaff(useCurrentUser()) ? projectId : null).filter(
    (call) => [projectId, null].includes(call.projectId) && isUpcomingCall(call, now),
  );
  const openBooking = () => router.push({ pathname: '/calls/new', params: { projectId } });

  return (
    <Section
      title={t('calls.upcomingCalls')}
      action={{ label: t('calls.book'), icon: 'add', onPress: openBooking }}
    >
      <RowGroup>
        {calls.slice(0, MAX_CALL_COUNT).map((call) => (
          <CallRow key={call.id} call={call} now={now} showsDate />
        ))}
      </RowGroup>
      {calls.length === 0 && (
        <Card>
          <Text tone="muted">{t('calls.empty.upcoming')}</Text>
        </Card>
      )}
    </Section>
  );
}
