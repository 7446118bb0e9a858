import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeSheet } from '@/components/ui/date-time-sheet';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { getLocalTime, resolveLocalTime } from '@/lib/format/local-time';

interface OtherTimeButtonProps {
  date: string;
  value: string;
  onChange: (startsAt: string) => void;
}

/** Lets staff choose any time on `date`, and explains one that a clock change skips. */
export function OtherTimeButton({ date, value, onChange }: OtherTimeButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [missingTime, setMissingTime] = useState<string | null>(null);

  function selectTime(time: string) {
    const startsAt = resolveLocalTime(date, time);
    setMissingTime(startsAt ? null : time);
    if (startsAt) onChange(startsAt);
  }

  return (
    <>
      {missingTime && (
        <Notice
          tone="danger"
          message={t('errors.local_time_missing', { time: missingTime, date: formatDate(date) })}
        />
      )}
      <Button
        isCompact
        variant="ghost"
        icon="time-outline"
        label={t('calls.slots.otherTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          mode="time"
          title={formatDate(date, 'full')}
          initialValue={value ? getLocalTime(value) : '09:00'}
          onSelect={selectTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
