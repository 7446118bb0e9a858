import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useRecords } from '@/hooks/use-records';
import { compareNames } from '@/lib/format/compare-names';

interface ProjectFilterButtonProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** Offers the projects that have calls. It is hidden when no choice would shorten the list. */
export function ProjectFilterButton({ projectId, onChange }: ProjectFilterButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const projectIds = new Set(useRecords('calls').map((call) => call.projectId));
  const options = useRecords('projects')
    .filter((project) => projectIds.has(project.id))
    .map((project) => ({ value: project.id, label: project.name }))
    .sort((first, second) => compareNames(first.label, second.label));
  if (projectIds.size < 2 && !projectId) return null;

  return (
    <>
      <IconButton
        icon="filter"
        label={t('calls.filter.label')}
        variant={projectId ? 'primary' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('calls.filter.label')}
          options={[{ value: null, label: t('calls.filter.all') }, ...options]}
          selectedValues={[projectId]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
