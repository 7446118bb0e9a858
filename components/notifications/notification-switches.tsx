import { isStaff } from '@traklin/domain/core/roles';
import { NOTIFICATION_KINDS, type NotificationKind } from '@traklin/domain/notifications/kinds';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useWrite } from '@/hooks/use-write';

export function NotificationSwitches() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const submitWrite = useWrite();
  const { runAction } = useAction();
  const kinds = NOTIFICATION_KINDS.filter((kind) => kind !== 'timeOff' || isStaff(user));

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherMutedKinds = user.mutedNotifications.filter((mutedKind) => mutedKind !== kind);
    const mutedNotifications = isEnabled ? otherMutedKinds : [...otherMutedKinds, kind];
    void runAction(() => submitWrite('updateMe', { mutedNotifications }));
  }

  return (
    <RowGroup>
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`notifications.kinds.${kind}.label`)}
          hint={t(`notifications.kinds.${kind}.hint`)}
          value={!user.mutedNotifications.includes(kind)}
          onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
