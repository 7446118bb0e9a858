import { createContext, use } from 'react';

import type { IconName } from '@/constants/icons';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface BannerOptions {
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

interface ToastControls {
  /** Reports the result of the user's own action, at the bottom of the screen. */
  showToast: (options: ToastOptions) => void;
  /** Announces an incoming event, at the top of the screen. */
  showBanner: (options: BannerOptions) => void;
  dismissToast: () => void;
  dismissAll: () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a UiProvider ancestor');
  return controls;
}
