import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/i18n/error-messages';

import { useToast } from './use-toast';

/** Runs an asynchronous action outside a form and shows its failure as a toast. */
export function useAction() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);

  /** Resolves to whether `action` succeeded. It never rejects. */
  async function runAction(action: () => unknown): Promise<boolean> {
    let hasSucceeded = true;
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      hasSucceeded = false;
      showToast({ message: getErrorMessage(t, error), isError: true });
    }
    setIsPending(false);
    return hasSucceeded;
  }

  return { runAction, isPending };
}
