import { cancelCallSchema } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

import { ScopeField } from '../booking/scope-field';

export function CancelSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime, joinParts } = useFormat();
  const submitWrite = useWrite();
  const form = useZodForm(cancelCallSchema, { id: call.id, reason: '', scope: 'this' });

  return (
    <FormSheet
      title={t('calls.cancel.title')}
      subtitle={joinParts(call.title, formatDateTime(call.startsAt))}
      form={form}
      submitLabel={t('calls.cancel.title')}
      isDestructive
      onSubmit={(values) => submitWrite('cancelCall', values)}
      onClose={onClose}
    >
      <ScopeField control={form.control} name="scope" call={call} />
      <TextField
        control={form.control}
        name="reason"
        label={t('calls.cancel.reason')}
        hint={t('calls.cancel.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
