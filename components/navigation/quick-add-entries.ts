import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import { StartTimerSheet } from '@/components/time/start-timer-sheet';

import { TaskSheet } from '@/components/tasks/task-sheet';
import type { IconName } from '@/constants/icons';
import type { englishTexts } from '@/locales/en';

/** An entry opens either a route or a sheet. */
export type QuickAddEntry = {
  name: keyof typeof englishTexts.navigation.quickAdd;
  icon: IconName;
} & ({ href: Href } | { Sheet: ComponentType<{ onClose: () => void }> });

export const QUICK_ADD_ENTRIES: QuickAddEntry[] = [
  { name: 'photo', icon: 'camera-outline', href: '/camera' },
  { name: 'item', icon: 'bed-outline', href: '/items/new' },
  { name: 'task', icon: 'checkbox-outline', Sheet: TaskSheet },
  { name: 'timer', icon: 'stopwatch-outline', Sheet: StartTimerSheet },
  { name: 'call', icon: 'videocam-outline', href: '/calls/new' },
];
