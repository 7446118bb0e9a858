import type { CallFields, SeriesScope } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import { buildEdit } from '@traklin/domain/core/edit';
import { useTranslation } from 'react-i18next';

import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';

import { useClashResolution } from './use-clash-resolution';

export function useUpdateCall() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { showToast } = useToast();
  const saveEdit = useSaveEdit();
  const { saveBooking, clashPrompt } = useClashResolution();

  /** Sends the `fields` that differ from `original`. Resolves to false if a clash stopped it. */
  async function updateCall(
    original: Call,
    fields: Partial<CallFields> & { startsAt: string },
    scope: SeriesScope,
  ): Promise<boolean> {
    const savedStart = await saveBooking(fields.startsAt, async ({ startsAt, allowClash }) => {
      const edit = buildEdit(original, { ...fields, startsAt });
      const savedEdit = await saveEdit('updateCall', edit && { ...edit, scope, allowClash });
      if (savedEdit?.startsAt) {
        showToast({ message: t('calls.detail.moved', { time: formatDateTime(startsAt) }) });
      }
    });
    return savedStart !== null;
  }

  return { updateCall, clashPrompt };
}
