import type { Call } from '@traklin/domain/calls/records';
import { isStaff } from '@traklin/domain/core/roles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import type { ClashPrompt } from '@/hooks/calls/use-clash-resolution';
import { useCurrentUser } from '@/hooks/use-account';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-sync';
import { useZodForm } from '@/hooks/use-zod-form';
import { callFormSchema, type CallFormValues } from '@/lib/calls/call-form';

import { MEDIUM_ICONS } from '../medium-icons';
import { BookingSummary } from './booking-summary';
import { ClashSheet } from './clash-sheet';
import { PeopleFields } from './people-fields';
import { RepeatFields } from './repeat-fields';
import { ScopeField } from './scope-field';
import { SlotField } from './slot-field';

const DURATIONS_MIN = [15, 20, 30, 45, 60, 90, 120, 180];
const MEDIA = ['video', 'phone'] as const;

interface CallFormPageProps {
  /** The call being edited. Without it the form books a new one. */
  call?: Call;
  defaultValues: CallFormValues;
  initialDate?: string;
  clashPrompt: ClashPrompt | null;
  /** Resolves to false when nothing was saved. */
  onSubmit: (values: CallFormValues) => Promise<boolean>;
}

export function CallFormPage({ call, defaultValues, clashPrompt, ...props }: CallFormPageProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { system } = useDevice();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const form = useZodForm(callFormSchema, defaultValues);
  const { control } = form;
  const [startsAt, durationMin, participantIds, scope, intervalWeeks, occurrenceCount] = useWatch({
    control,
    name: [
      'startsAt',
      'durationMin',
      'participantIds',
      'scope',
      'intervalWeeks',
      'occurrenceCount',
    ],
  });

  const query = {
    participantIds: [user.id, ...participantIds].join(','),
    durationMin,
    callId: call?.id,
    scope,
    ...(intervalWeeks && { intervalWeeks, occurrenceCount, timeZone: system.getTimeZone() }),
  };
  const durationOptions = [...new Set([...DURATIONS_MIN, defaultValues.durationMin])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
  const mediumOptions = MEDIA.map((value) => ({
    value,
    label: t(`calls.media.${value}`),
    icon: MEDIUM_ICONS[value],
  }));

  return (
    <FormPage
      title={t(call ? 'calls.form.editTitle' : 'calls.book')}
      form={form}
      onSubmit={props.onSubmit}
      submitLabel={call ? undefined : t('calls.form.submit')}
      footer={
        <BookingSummary
          startsAt={startsAt}
          durationMin={durationMin}
          participantIds={participantIds}
        />
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('calls.form.offline')} />
      )}
      {call && <ScopeField control={control} name="scope" call={call} />}
      <TextField
        control={control}
        name="title"
        label={t('calls.form.title')}
        placeholder={t('calls.form.titlePlaceholder')}
      />
      <PeopleFields control={control} />
      <FieldRow>
        <SelectField
          control={control}
          name="medium"
          label={t('calls.form.medium')}
          options={mediumOptions}
        />
        <SelectField
          control={control}
          name="durationMin"
          label={t('calls.form.duration')}
          options={durationOptions}
        />
      </FieldRow>
      {isStaff(user) || participantIds.length > 0 ? (
        <SlotField
          control={control}
          name="startsAt"
          label={t('calls.form.when')}
          query={query}
          initialDate={props.initialDate}
        />
      ) : (
        <Notice icon="time-outline" message={t('calls.slots.needsParticipants')} />
      )}
      {!call && isStaff(user) && <RepeatFields control={control} />}
      <TextField
        control={control}
        name="agenda"
        label={t('calls.form.agenda')}
        hint={t('calls.form.agendaHint')}
        multiline
      />
      {clashPrompt && <ClashSheet {...clashPrompt} />}
    </FormPage>
  );
}
