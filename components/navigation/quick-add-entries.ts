import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import { StartTimerSheet } from '@/components/time/start-timer-sheet';

import { TaskSheet } from '@/components/tasks/task-sheet';

export const QUICK_ADD_ICONS = {
  photo: 'camera-outline',
  item: 'bed-outline',
  task: 'checkbox-outline',
  timer: 'stopwatch-outline',
  call: 'videocam-outline',
} as const;

export type QuickAddKind = keyof typeof QUICK_ADD_ICONS;

/** An entry opens either a route or a sheet. */
export type QuickAddEntry = { href: Href } | { Sheet: ComponentType<{ onClose: () => void }> };

export const QUICK_ADD_ENTRIES: Partial<Record<QuickAddKind, QuickAddEntry>> = {
  photo: { href: '/camera' },
  item: { href: '/items/new' },
  task: { Sheet: TaskSheet },
  timer: { Sheet: StartTimerSheet },
  call: { href: '/calls/new' },
};
