import type { WorkingInterval } from '@traklin/domain/account/records';
import { DEFAULT_WORKING_MINUTES } from '@traklin/domain/calls/working-hours';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchField } from '@/components/ui/switch-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TimeField } from '@/components/ui/time-field';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  applyWorkingDay,
  buildNextTimeRange,
  buildTimeRange,
  MAX_RANGES_PER_DAY,
  workingDayFormSchema,
} from '@/lib/calls/availability-forms';

interface WorkingDaySheetProps {
  title: string;
  weekday: number;
  workingHours: WorkingInterval[];
  onClose: () => void;
}

export function WorkingDaySheet({ weekday, workingHours, ...sheetProps }: WorkingDaySheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const form = useZodForm(workingDayFormSchema, {
    ranges: workingHours.filter((interval) => interval.weekday === weekday).map(buildTimeRange),
    appliesToWorkingDays: false,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'ranges' });

  function addRange() {
    const lastRange = form.getValues('ranges').at(-1);
    append(lastRange ? buildNextTimeRange(lastRange) : buildTimeRange(DEFAULT_WORKING_MINUTES));
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={(values) =>
        submitWrite('updateMe', { workingHours: applyWorkingDay(workingHours, weekday, values) })
      }
    >
      <SwitchRow
        isFlush
        label={t('calls.availability.takesCalls')}
        value={fields.length > 0}
        onChange={(takesCalls) => (takesCalls ? addRange() : remove())}
      />
      {fields.map((field, index) => (
        <Row key={field.id} gap="md" align="flex-start">
          <Column fill>
            <TimeField
              control={control}
              name={`ranges.${index}.startTime`}
              label={t('calls.availability.from')}
            />
          </Column>
          <Column fill>
            <TimeField
              control={control}
              name={`ranges.${index}.endTime`}
              label={t('calls.availability.until')}
            />
          </Column>
          {fields.length > 1 && (
            <Column style={{ alignSelf: 'flex-end' }}>
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('calls.availability.removeHours')}
                onPress={() => remove(index)}
              />
            </Column>
          )}
        </Row>
      ))}
      {fields.length > 0 && fields.length < MAX_RANGES_PER_DAY && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('calls.availability.addHours')}
          onPress={addRange}
        />
      )}
      {fields.length > 0 && (
        <SwitchField
          control={control}
          name="appliesToWorkingDays"
          label={t('calls.availability.copyToWorkingDays')}
        />
      )}
    </FormSheet>
  );
}
