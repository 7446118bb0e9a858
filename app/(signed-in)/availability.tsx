import { useTranslation } from 'react-i18next';

import { BookingRulesSection } from '@/components/calls/availability/booking-rules-section';
import { ClosuresSection } from '@/components/calls/availability/closures-section';
import { TimeBlocksSection } from '@/components/calls/availability/time-blocks-section';
import { WorkingHoursSection } from '@/components/calls/availability/working-hours-section';
import { Page } from '@/components/ui/page';

export default function AvailabilityScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('calls.availability.title')}>
      <WorkingHoursSection />
      <BookingRulesSection />
      <TimeBlocksSection />
      <ClosuresSection />
    </Page>
  );
}
