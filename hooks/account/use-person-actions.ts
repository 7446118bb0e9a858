import type { User } from '@traklin/domain/account/records';
import type { Role } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';

export function usePersonActions({ id, displayName: name, role: currentRole }: User) {
  const { t } = useTranslation();
  const { runAction, runConfirmedAction, isPending } = useConfirmedAction();
  const { showToast } = useToast();
  const submitWrite = useWrite();

  async function changeRole(role: Role) {
    if (role === currentRole) return;
    await runConfirmedAction(
      {
        title: t('account.people.changeRoleTitle', { name, role: t(`common.roles.${role}`) }),
        message: t(`account.people.roleDescriptions.${role}`),
        confirmLabel: t('account.people.changeRole'),
      },
      () => submitWrite('updateUser', { id, role, was: { role: currentRole } }),
    );
  }

  async function resendInvitation() {
    const isSent = await runAction(() => submitWrite('resendInvitation', { id }));
    if (isSent) showToast({ message: t('account.invite.sent', { name }) });
  }

  async function deactivatePerson() {
    await runConfirmedAction(
      {
        title: t('account.people.deactivateTitle', { name }),
        message: t('account.people.deactivateMessage'),
        confirmLabel: t('account.people.deactivate'),
        isDestructive: true,
      },
      () => submitWrite('deactivateUser', { id }),
    );
  }

  function reactivatePerson() {
    return runAction(() => submitWrite('reactivateUser', { id }));
  }

  return { changeRole, resendInvitation, deactivatePerson, reactivatePerson, isPending };
}
