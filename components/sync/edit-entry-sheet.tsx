import { endpoints } from '@traklin/domain/endpoints';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { useStudio } from '@/hooks/use-account';
import { useAppClient } from '@/hooks/use-app-client';
import { useDevice } from '@/hooks/use-device';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useZodForm } from '@/hooks/use-zod-form';
import { getErrorMessage } from '@/lib/i18n/error-messages';
import { listEditableFields } from '@/lib/sync/entry-fields';
import { selectServerRecord } from '@/store/outbox/conflict';
import { completeEditedInput } from '@/store/outbox/edited-input';
import type { OutboxEntry } from '@/store/outbox/entry';
import { selectRecordReader } from '@/store/records/selectors';

import { EntryInput } from './entry-input';

export function EditEntrySheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { store, editEntry } = useAppClient();
  const { system } = useDevice();
  const { defaultCurrency } = useStudio();
  const serverRecord = useStoreSelector((state) => selectServerRecord(state, entry));
  const schema: z.ZodType<FieldValues, FieldValues> = endpoints[entry.endpointName].input;
  const form = useZodForm(schema, entry.input);
  const formValues = useWatch({ control: form.control });
  const values = { currency: defaultCurrency, ...serverRecord, ...formValues };

  function handleSubmit(input: FieldValues) {
    const records = selectRecordReader(store.getState());
    return editEntry(entry.key, completeEditedInput(entry, input, records, system.getTimeZone()));
  }

  return (
    <FormSheet
      title={t(`sync.writes.${entry.endpointName}`)}
      subtitle={entry.subject}
      form={form}
      submitLabel={t('sync.saveAndSend')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Notice tone="warning" message={getErrorMessage(t, entry.rejection)} />
      {listEditableFields(entry.input).map((field) => (
        <EntryInput key={field} control={form.control} name={field} values={values} />
      ))}
    </FormSheet>
  );
}
