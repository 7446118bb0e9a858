import type { DeviceSession } from '@traklin/domain/account/session';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton } from '@/components/ui/skeleton';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApi, useEndpointQuery } from '@/hooks/use-api';
import { useConfirm } from '@/hooks/use-confirm';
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
  const { runAction, isPending } = useAction();
  const confirm = useConfirm();
  const callEndpoint = useApi();
  const name = session.deviceName || t('account.devices.unnamed');

  async function revokeSession() {
    const isConfirmed = await confirm({
      title: t('account.devices.revokeTitle', { name }),
      message: t('account.devices.revokeMessage'),
      confirmLabel: t('account.devices.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runAction(() => callEndpoint('revokeSession', { id: session.id }))) onRevoked();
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
