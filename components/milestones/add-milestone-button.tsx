import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { MilestoneSheet } from './milestone-sheet';

export function AddMilestoneButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="add" label={t('milestones.add')} onPress={() => setIsOpen(true)} />
      {isOpen && <MilestoneSheet projectId={projectId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
