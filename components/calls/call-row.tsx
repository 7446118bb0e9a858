import type { Call } from '@traklin/domain/calls/records';
import { getCallEnd, isCallImminent } from '@traklin/domain/calls/timing';
import { router } from 'expo-router';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useParticipants } from '@/hooks/calls/use-calls';
import { useCurrentUser } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getLocalDate } from '@/lib/format/local-time';

import { CallStatusChip } from './call-status-chip';
import { JoinButton } from './join-button';
import { MEDIUM_ICONS } from './medium-icons';
import { TimeColumn } from './time-column';

interface CallRowProps {
  call: Call;
  now: string;
  /** For a row that is not under a date heading. */
  showsDate?: boolean;
}

export function CallRow({ call, now, showsDate }: CallRowProps) {
  const { formatRelativeDay, joinParts } = useFormat();
  const { formatCallTimes, getCallColor } = useCallFormat();
  const user = useCurrentUser();
  const project = useRecord('projects', call.projectId);
  const others = useParticipants(call.participantIds).filter(({ id }) => id !== user.id);

  const names = others.map(({ displayName }) =>
    others.length > 1 ? displayName.split(' ')[0] : displayName,
  );
  const icon = MEDIUM_ICONS[call.medium];
  const canJoin = call.medium === 'video' && isCallImminent(call, now);
  const dayText = formatRelativeDay(getLocalDate(call.startsAt), getLocalDate(now), 'withWeekday');
  const subtitle = showsDate ? joinParts(dayText, formatCallTimes(call)) : project?.name;

  return (
    <ListRow
      title={call.title}
      subtitle={subtitle}
      icon={showsDate && !canJoin ? icon : undefined}
      leading={!showsDate && <TimeColumn start={call.startsAt} end={getCallEnd(call)} />}
      accessory={!showsDate && !canJoin && <Icon name={icon} size={18} tone="muted" />}
      trailingAction={
        canJoin && <JoinButton call={call} now={now} size={showsDate ? 'compact' : 'icon'} />
      }
      railColor={showsDate ? undefined : getCallColor(call)}
      isDone={call.status === 'cancelled'}
      onPress={() => router.push(`/calls/${call.id}`)}
    >
      {others.length > 0 && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {joinParts(...names)}
        </Text>
      )}
      <CallStatusChip call={call} now={now} />
    </ListRow>
  );
}
