import { dateSchema } from '@traklin/domain/core/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallFormPage } from '@/components/calls/booking/call-form-page';
import { useBookingDefaults } from '@/hooks/calls/use-booking-defaults';
import { useClashResolution } from '@/hooks/calls/use-clash-resolution';
import { useCreateId } from '@/hooks/use-create-id';
import { useDevice } from '@/hooks/use-device';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';
import type { CallFormValues } from '@/lib/calls/call-form';

type BookingParams = { projectId?: string; date?: string; templateId?: string };

/** `id_taken` means that an earlier attempt succeeded but its response was lost. */
function ignoreRepeatedBooking(error: unknown) {
  if (!hasErrorCode(error, 'id_taken')) throw error;
}

export default function BookCallScreen() {
  const { t } = useTranslation();
  const { projectId, date, templateId } = useLocalSearchParams<BookingParams>();
  const { system } = useDevice();
  const { showToast } = useToast();
  const { saveBooking, clashPrompt } = useClashResolution();
  const submitWrite = useWrite();
  const defaultValues = useBookingDefaults(projectId, templateId);
  const [id] = useState(useCreateId());

  async function bookCall({ intervalWeeks, occurrenceCount, ...fields }: CallFormValues) {
    const timeZone = system.getTimeZone();
    const repeat = intervalWeeks ? { intervalWeeks, occurrenceCount, timeZone } : null;
    const savedStart = await saveBooking(fields.startsAt, (attempt) =>
      submitWrite('createCall', { ...fields, ...attempt, id, repeat }).catch(ignoreRepeatedBooking),
    );
    if (!savedStart) return false;
    showToast({ message: t('calls.form.booked') });
    router.replace(`/calls/${id}`);
    return true;
  }

  return (
    <CallFormPage
      defaultValues={defaultValues}
      initialDate={dateSchema.safeParse(date).data}
      clashPrompt={clashPrompt}
      onSubmit={bookCall}
    />
  );
}
