import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { TaskSheet } from './task-sheet';

export function AddTaskButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="add" label={t('tasks.add')} onPress={() => setIsOpen(true)} />
      {isOpen && <TaskSheet projectId={projectId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
