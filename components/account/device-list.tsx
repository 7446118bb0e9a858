import type { DeviceSession } from '@traklin/domain/account/session';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton } from '@/components/ui/skeleton';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useApi, useEndpointQuery } from '@/hooks/use-api';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';

export function DeviceList() {
  const { t } = useTranslation();
  const { data, error, refetch } = useEndpointQuery('listSessions', {});

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <Skeleton rowCount={2} />;
  return (
    <>
      <RowGroup>
        {data.sessions.map((session) => (
          <DeviceRow key={session.id} session={session} onRevoked={refetch} />
        ))}
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t('account.devices.hint')}
      </Text>
    </>
  );
}

function DeviceRow({ session, onRevoked }: { session: DeviceSession; onRevoked: () => void }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const { runConfirmedAction, isPending } = useConfirmedAction();
  const callEndpoint = useApi();
  const name = session.deviceName || t('account.devices.unnamed');

  async function revokeSession() {
    const isRevoked = await runConfirmedAction(
      {
        title: t('account.devices.revokeTitle', { name }),
        message: t('account.devices.revokeMessage'),
        confirmLabel: t('account.devices.revoke'),
        isDestructive: true,
      },
      () => callEndpoint('revokeSession', { id: session.id }),
    );
    if (isRevoked) onRevoked();
  }

  if (session.isCurrent) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('account.devices.signedIn', { date: formatInstantDate(session.createdAt) })}
        trailing={<StatusChip label={t('account.devices.current')} tone="success" />}
      />
    );
  }
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={t('account.devices.lastUsed', { date: formatInstantDate(session.lastUsedAt) })}
      trailingAction={
        <Button
          label={t('account.devices.revoke')}
          variant="danger"
          isCompact
          isLoading={isPending}
          onPress={revokeSession}
        />
      }
    />
  );
}
