import { ExportCleanup } from '@/components/exports/export-cleanup';
import { FileCacheUpdater } from '@/components/files/file-cache-updater';
import { NotificationListener } from '@/components/notifications/notification-listener';
import { IncomingShareListener } from '@/components/share-import/incoming-share-listener';

import { TimeZoneChangePrompt } from './time-zone-change-prompt';

/** Listeners and overlays that stay mounted for as long as someone is signed in. */
export function SignedInServices() {
  return (
    <>
      <ExportCleanup />
      <FileCacheUpdater />
      <NotificationListener />
      <IncomingShareListener />
      <TimeZoneChangePrompt />
    </>
  );
}
