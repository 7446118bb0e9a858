import type { EndpointInput } from '@traklin/domain/endpoints';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';

/** Returns a function that sends a reply, and asks for confirmation when an acceptance clashes. */
export function useReplyToCall() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const submitWrite = useWrite();

  return function replyToCall(reply: EndpointInput<'replyToCall'>) {
    return submitWrite('replyToCall', reply).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'call_clash')) throw error;
      const isConfirmed = await confirm({
        title: t('calls.conflicts.clashTitle'),
        message: t('calls.reply.clash'),
        confirmLabel: t('calls.reply.acceptAnyway'),
      });
      if (isConfirmed) await submitWrite('replyToCall', { ...reply, allowClash: true });
    });
  };
}
