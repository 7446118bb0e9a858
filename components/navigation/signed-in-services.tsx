import { ExportCleanup } from '@/components/exports/export-cleanup';

/** Listeners and overlays that stay mounted for as long as someone is signed in. */
export function SignedInServices() {
  return (
    <>
      <ExportCleanup />
    </>
  );
}
