import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/hooks/use-api';
import { useDevice } from '@/hooks/use-device';
import { getLocalDate } from '@/lib/format/local-time';

/** Returns a function that opens the share sheet with a call's .ics file. It may never resolve. */
export function useShareCalendarFile() {
  const { t } = useTranslation();
  const { files, shareSheet } = useDevice();
  const callEndpoint = useApi();

  return async function shareCalendarFile(call: Call) {
    const { content } = await callEndpoint('getCallCalendarFile', { id: call.id });
    const path = `cache/exports/calendar/call-${getLocalDate(call.startsAt)}.ics` as const;
    await files.writeBytes(path, new TextEncoder().encode(content));
    const title = t('calls.detail.addToCalendar');
    await shareSheet.shareFile({ path, mimeType: 'text/calendar', title });
  };
}
