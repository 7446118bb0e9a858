import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Notice } from '@/components/ui/notice';
import { useTimerForm } from '@/hooks/time/use-timer-form';
import { useSubmit } from '@/hooks/use-submit';

import { TimerFields } from './timer-fields';

export function StartTimerCard() {
  const { t } = useTranslation();
  const { form, startTimer } = useTimerForm();
  const { submitForm, isSubmitting, errorMessage } = useSubmit(form, startTimer);

  return (
    <HeroCard>
      <TimerFields control={form.control} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="play"
        label={t('time.timer.start')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </HeroCard>
  );
}
