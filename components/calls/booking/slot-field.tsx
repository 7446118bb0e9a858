import { isStaff } from '@traklin/domain/core/roles';
import type { EndpointInput } from '@traklin/domain/endpoints';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { WeekStrip } from '@/components/ui/week-strip';
import { useSlotCalendar } from '@/hooks/calls/use-slot-calendar';
import { useCurrentUser } from '@/hooks/use-account';
import { useEndpointQuery } from '@/hooks/use-api';
import { useField, type FieldProps } from '@/hooks/use-field';
import { getLocalDate } from '@/lib/format/local-time';

import { PeriodHeader } from '../calendar/period-header';
import { SwipeArea } from '../calendar/swipe-area';
import { ConflictNotices } from './conflict-notices';
import { DaySlots } from './day-slots';
import { OtherTimeButton } from './other-time-button';

interface SlotFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Describes the call whose time is being chosen. */
  query: Omit<EndpointInput<'getCallConflicts'>, 'startsAt'>;
  /** The day shown while no time is chosen. The default is the first day with a free time. */
  initialDate?: string;
}

/** Stores a start instant: a suggested one or, for staff, any other with its conflicts shown. */
export function SlotField<Values extends FieldValues>(props: SlotFieldProps<Values>) {
  const { submitCount } = useFormState({ control: props.control });
  // A refused submission can mean that the slots are stale; remounting fetches them again.
  return <SlotPicker key={submitCount} {...props} />;
}

function SlotPicker<Values extends FieldValues>(props: SlotFieldProps<Values>) {
  const { value, onChange, error } = useField(props.control, props.name);
  const { participantIds, durationMin, callId, scope } = props.query;
  const canChooseAnyTime = isStaff(useCurrentUser());
  const calendar = useSlotCalendar(
    { participantIds, durationMin, callId, scope },
    value ? getLocalDate(value) : props.initialDate,
  );
  const { data: report } = useEndpointQuery(
    'getCallConflicts',
    canChooseAnyTime && value ? { ...props.query, startsAt: value } : null,
  );
  const { today, selectedDate, weekStartDate } = calendar;

  return (
    <Field label={props.label} error={error}>
      <Card padding="sm" gap="sm">
        <PeriodHeader
          period="week"
          date={selectedDate}
          minimumDate={today}
          canMoveBack={weekStartDate > today}
          onMove={calendar.moveWeek}
          onSelectDate={calendar.selectDate}
        />
        <SwipeArea onSwipe={calendar.moveWeek}>
          <WeekStrip
            startDate={weekStartDate}
            today={today}
            selectedDate={selectedDate}
            onSelect={calendar.selectDate}
            isMarked={(date) => calendar.slotsByDate.has(date)}
            isDisabled={(date) => date < today}
          />
        </SwipeArea>
        <DaySlots
          calendar={calendar}
          value={value}
          canChooseAnyTime={canChooseAnyTime}
          onChange={onChange}
        />
        {report && <ConflictNotices conflicts={report.conflicts} startsAt={value} />}
        {canChooseAnyTime && (
          <OtherTimeButton
            key={`${selectedDate}/${value}`}
            date={selectedDate}
            value={value}
            onChange={onChange}
          />
        )}
      </Card>
    </Field>
  );
}
