import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { SyncSummary } from '@/store/sync/selectors';

/** A sync or a write that ends sooner than this shows no indicator. */
export const SYNC_INDICATOR_DELAY_MS = 1_500;

export const SYNC_APPEARANCES: Record<SyncSummary, { icon: IconName; tone: Tone }> = {
  storageFull: { icon: 'warning-outline', tone: 'danger' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  failed: { icon: 'warning-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'neutral' },
  syncing: { icon: 'sync-outline', tone: 'neutral' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};
