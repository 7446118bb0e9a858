import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateProjectSheet } from '@/components/projects/create-project-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';

export function NoProjectsPage() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const closeSheet = () => setIsCreating(false);

  return (
    <Page title={t('shareImport.title')}>
      <EmptyState
        icon="albums-outline"
        title={t('projects.empty')}
        message={t('shareImport.noProjectsHint')}
        action={{ label: t('projects.new'), icon: 'add', onPress: () => setIsCreating(true) }}
      />
      {isCreating && <CreateProjectSheet onCreated={closeSheet} onClose={closeSheet} />}
    </Page>
  );
}
