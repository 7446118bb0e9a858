import type { TimeOffRequest } from '@traklin/domain/time-off/records';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useCurrentUser } from '@/hooks/use-account';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { usePressCooldown } from '@/hooks/use-press-cooldown';
import { useWrite } from '@/hooks/use-write';

interface TimeOffActionsProps {
  request: TimeOffRequest;
  requesterName: string;
}

/** The buttons of a pending request. */
export function TimeOffActions({ request: { id, userId }, requesterName }: TimeOffActionsProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const submitWrite = useWrite();
  const { runAction, runConfirmedAction, isPending } = useConfirmedAction();
  const { isCoolingDown, startCooldown } = usePressCooldown();

  function handleApprove() {
    startCooldown();
    return runAction(() => submitWrite('decideTimeOff', { id, status: 'approved' }));
  }

  function handleReject() {
    return runConfirmedAction(
      {
        title: t('timeOff.rejectTitle'),
        message: t('timeOff.rejectMessage', { name: requesterName }),
        confirmLabel: t('timeOff.reject'),
        isDestructive: true,
      },
      () => submitWrite('decideTimeOff', { id, status: 'rejected' }),
    );
  }

  function handleWithdraw() {
    return runConfirmedAction(
      {
        title: t('timeOff.withdrawTitle'),
        message: t('timeOff.withdrawMessage'),
        confirmLabel: t('timeOff.withdraw'),
        cancelLabel: t('common.back'),
        isDestructive: true,
      },
      () => submitWrite('withdrawTimeOff', { id }),
    );
  }

  const buttonProps = { fill: true, isCompact: true, disabled: isPending || isCoolingDown };
  return (
    <Row align="stretch">
      {userId === user.id ? (
        <Button
          {...buttonProps}
          variant="neutral"
          label={t('timeOff.withdraw')}
          onPress={handleWithdraw}
        />
      ) : (
        <Button
          {...buttonProps}
          variant="neutral"
          label={t('timeOff.reject')}
          onPress={handleReject}
        />
      )}
      {user.role === 'admin' && (
        <Button {...buttonProps} label={t('timeOff.approve')} onPress={handleApprove} />
      )}
    </Row>
  );
}
