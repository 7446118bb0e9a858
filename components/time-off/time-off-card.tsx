import { countTimeOffDays } from '@traklin/domain/time-off/inputs';
import type { TimeOffRequest } from '@traklin/domain/time-off/records';
import { useTranslation } from 'react-i18next';

import { SyncMark } from '@/components/sync/sync-mark';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-account';
import { useDateRangeLabel } from '@/hooks/use-date-range-label';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';

import { TimeOffActions } from './time-off-actions';
import { STATUS_TONES, TYPE_ICONS } from './time-off-appearance';

export function TimeOffCard({ request }: { request: TimeOffRequest }) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const isOwn = useCurrentUser().id === request.userId;
  const requesterName = useRecord('users', request.userId)?.displayName ?? '';
  const dates = useDateRangeLabel(request);
  const dayCount = t('common.dayCount', { count: countTimeOffDays(request) });

  return (
    <Card>
      <Row gap="md" align="flex-start">
        {isOwn ? <IconTile icon={TYPE_ICONS[request.type]} /> : <Avatar name={requesterName} />}
        <Column fill gap="xs">
          <Row align="flex-start">
            <Text fill variant="bodyStrong">
              {isOwn ? dates : requesterName}
            </Text>
            <StatusChip
              label={t(`timeOff.statuses.${request.status}`)}
              tone={STATUS_TONES[request.status]}
            />
          </Row>
          <Text variant="caption" tone="muted">
            {joinParts(t(`timeOff.types.${request.type}`), !isOwn && dates, dayCount)}
          </Text>
          {request.note !== '' && (
            <Text variant="caption" isUserText>
              {request.note}
            </Text>
          )}
          <SyncMark recordId={request.id} />
        </Column>
      </Row>
      {request.status === 'pending' && (
        <TimeOffActions key={request.id} request={request} requesterName={requesterName} />
      )}
    </Card>
  );
}
