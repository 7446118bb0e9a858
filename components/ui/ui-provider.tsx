import { useState, type ReactNode } from 'react';

import { ConfirmContext, type ConfirmOptions } from '@/hooks/use-confirm';

import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { Overlay } from './overlay';
import { OverlayHost } from './overlay-host';
import { ToastProvider } from './toast-provider';

/** Hosts the sheets, dialogs, toasts and banners of `children`. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

  function openDialog(options: ConfirmOptions) {
    return new Promise<boolean>((resolve) => {
      setDialog({
        ...options,
        onAnswer(isConfirmed) {
          setDialog(null);
          resolve(isConfirmed);
        },
      });
    });
  }

  return (
    <ConfirmContext value={openDialog}>
      <ToastProvider>
        <OverlayHost>
          {children}
          {dialog && (
            <Overlay>
              <ConfirmDialog {...dialog} />
            </Overlay>
          )}
        </OverlayHost>
      </ToastProvider>
    </ConfirmContext>
  );
}
