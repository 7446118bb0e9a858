import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useSession } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-sync';

/** Returns a function that signs out after a confirmation, which names any unsent work. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { runAction } = useAction();
  const unsentCount = useUnsentCount();

  return async () => {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: t('account.signOut.unsentTitle', { count: unsentCount }),
            message: t('account.signOut.unsentMessage'),
            confirmLabel: t('account.signOut.discardAndSignOut'),
            cancelLabel: t('account.signOut.staySignedIn'),
            isDestructive: true,
          }
        : {
            title: t('account.signOut.title'),
            message: t('account.signOut.message'),
            confirmLabel: t('account.signOut.action'),
          },
    );
    if (isConfirmed) await runAction(signOut);
  };
}
