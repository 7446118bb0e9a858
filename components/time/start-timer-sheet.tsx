import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { useTimerForm } from '@/hooks/time/use-timer-form';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectRunningTimer } from '@/store/time/selectors';

import { TimerFields } from './timer-fields';

export function StartTimerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { form, startTimer } = useTimerForm();
  // The initial value is kept, so that the notice never describes the timer this sheet starts.
  const [previousTimer] = useState(useStoreSelector(selectRunningTimer));
  const previousProject = useRecord('projects', previousTimer?.projectId);

  return (
    <FormSheet
      title={t('time.timer.new')}
      form={form}
      submitLabel={t('time.timer.start')}
      onSubmit={startTimer}
      onClose={onClose}
    >
      <TimerFields control={form.control} />
      {previousProject && (
        <Notice message={t('time.timer.replacesRunning', { project: previousProject.name })} />
      )}
    </FormSheet>
  );
}
