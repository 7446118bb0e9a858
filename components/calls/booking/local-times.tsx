import { isStaff } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useParticipants } from '@/hooks/calls/use-calls';
import { useCurrentUser, useStudio } from '@/hooks/use-account';

interface LocalTimesProps {
  startsAt: string;
  participantIds: string[];
}

/** One line for each local time that differs from the phone's. */
export function LocalTimes({ startsAt, participantIds }: LocalTimesProps) {
  const { t } = useTranslation();
  const { formatForeignTime, formatList } = useCallFormat();
  const user = useCurrentUser();
  const studio = useStudio();
  const others = useParticipants(participantIds).filter(({ id }) => id !== user.id);
  // A client receives no other person's zone, only the studio's.
  const parties = isStaff(user)
    ? others
    : [{ displayName: t('calls.slots.studio'), timeZone: studio.timeZone }];

  const namesByTime = new Map<string, string[]>();
  for (const { displayName, timeZone } of parties) {
    const time = formatForeignTime(startsAt, timeZone);
    if (time) namesByTime.set(time, [...(namesByTime.get(time) ?? []), displayName]);
  }

  return [...namesByTime].map(([time, names]) => (
    <Row key={time} gap="xs" justify="center">
      <Icon name="globe-outline" size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {t('calls.slots.localTime', { time, names: formatList(names) })}
      </Text>
    </Row>
  ));
}
