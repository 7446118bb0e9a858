import { createContext, use } from 'react';

/** Two formatted values of the field named `label`. */
export interface Comparison {
  label: string;
  theirs: string;
  mine: string;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  comparisons?: Comparison[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third button. The dialog resolves to false after calling its `onPress`. */
  alternative?: { label: string; onPress: () => void };
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor');
  return confirm;
}
