import { MAX_OCCURRENCE_COUNT } from '@traklin/domain/calls/records';
import { addDays } from '@traklin/domain/core/dates';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { NumberField } from '@/components/ui/number-field';
import { useField } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { SINGLE_CALL_VALUES, type CallFormValues } from '@/lib/calls/call-form';
import { getLocalDate } from '@/lib/format/local-time';

export function RepeatFields({ control }: { control: Control<CallFormValues> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [startsAt, intervalWeeks, occurrenceCount] = useWatch({
    control,
    name: ['startsAt', 'intervalWeeks', 'occurrenceCount'],
  });
  const intervalField = useField(control, 'intervalWeeks');
  const countField = useField(control, 'occurrenceCount');

  function selectInterval(newIntervalWeeks: number | null) {
    intervalField.onChange(newIntervalWeeks);
    // An invalid count must not block the form while its field is hidden.
    if (newIntervalWeeks === null) countField.onChange(SINGLE_CALL_VALUES.occurrenceCount);
  }

  function getLastCallHint() {
    const isCountValid = occurrenceCount >= 2 && occurrenceCount <= MAX_OCCURRENCE_COUNT;
    if (!startsAt || !intervalWeeks || !isCountValid) return undefined;
    const lastDate = addDays(getLocalDate(startsAt), (occurrenceCount - 1) * intervalWeeks * 7);
    return t('calls.repeat.lastCall', { date: formatDate(lastDate) });
  }

  return (
    <>
      <Field label={t('calls.repeat.label')}>
        <ChipGroup
          value={intervalWeeks}
          onChange={selectInterval}
          label={t('calls.repeat.label')}
          options={[
            { value: null, label: t('calls.repeat.never') },
            { value: 1, label: t('calls.repeat.weekly') },
            { value: 2, label: t('calls.repeat.fortnightly') },
          ]}
        />
      </Field>
      {intervalWeeks !== null && (
        <NumberField
          control={control}
          name="occurrenceCount"
          label={t('calls.repeat.count')}
          hint={getLastCallHint()}
        />
      )}
    </>
  );
}
