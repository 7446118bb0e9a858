import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProjectField } from '@/components/projects/project-field';
import { TextField } from '@/components/ui/text-field';
import type { TimerFormValues } from '@/hooks/time/use-timer-form';

export function TimerFields({ control }: { control: Control<TimerFormValues> }) {
  const { t } = useTranslation();

  return (
    <>
      <ProjectField control={control} name="projectId" />
      <TextField
        control={control}
        name="note"
        label={t('time.entry.note')}
        placeholder={t('time.entry.notePlaceholder')}
      />
    </>
  );
}
