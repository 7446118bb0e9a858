import type { SeriesScope } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { useFormat } from '@/hooks/use-format';
import { useZodForm } from '@/hooks/use-zod-form';
import { createNewTimeFormSchema } from '@/lib/calls/call-form';
import { getLocalDate } from '@/lib/format/local-time';

import { BookingSummary } from '../booking/booking-summary';
import { ScopeField } from '../booking/scope-field';
import { SlotField } from '../booking/slot-field';

interface CallTimeSheetProps {
  call: Call;
  title: string;
  submitLabel: string;
  hasScope?: boolean;
  onSubmit: (values: { startsAt: string; scope: SeriesScope }) => unknown;
  onClose: () => void;
}

/** Chooses another time for `call`, to move it there or to propose that. */
export function CallTimeSheet({ call, hasScope, ...sheetProps }: CallTimeSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const form = useZodForm(createNewTimeFormSchema(call.startsAt), { startsAt: '', scope: 'this' });
  const { control } = form;
  const [startsAt, scope] = useWatch({ control, name: ['startsAt', 'scope'] });
  const { durationMin, participantIds } = call;

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('calls.detail.currentTime', { time: formatDateTime(call.startsAt) })}
      form={form}
      footer={
        <BookingSummary
          startsAt={startsAt}
          durationMin={durationMin}
          participantIds={participantIds}
        />
      }
    >
      {hasScope && <ScopeField control={control} name="scope" call={call} />}
      <SlotField
        control={control}
        name="startsAt"
        label={t('calls.detail.newTime')}
        query={{ participantIds: participantIds.join(','), durationMin, callId: call.id, scope }}
        initialDate={getLocalDate(call.startsAt)}
      />
    </FormSheet>
  );
}
