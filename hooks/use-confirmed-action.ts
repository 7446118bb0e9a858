import { useAction } from './use-action';
import { useConfirm, type ConfirmOptions } from './use-confirm';

/** Combines a confirmation dialog with `useAction`. */
export function useConfirmedAction() {
  const confirm = useConfirm();
  const { runAction, isPending } = useAction();

  /** Resolves to whether the user confirmed and `action` succeeded. */
  async function runConfirmedAction(options: ConfirmOptions, action: () => unknown) {
    return (await confirm(options)) && runAction(action);
  }

  return { runConfirmedAction, runAction, isPending };
}
