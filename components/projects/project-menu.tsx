import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useCurrentUser } from '@/hooks/use-account';

import { DeleteProjectSheet } from './delete-project-sheet';
import { EditProjectSheet } from './edit-project-sheet';

export function ProjectMenu({ project }: { project: Project }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={project.name}
          onClose={closeSheet}
          actions={[
            {
              label: t('projects.edit'),
              icon: 'create-outline',
              onPress: () => setOpenSheet('edit'),
            },
            {
              label: t('projects.team'),
              icon: 'people-outline',
              onPress: () => router.push(`/projects/${project.id}/team`),
            },
            user.role === 'admin' && {
              label: t('projects.deletion.title'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'edit' && <EditProjectSheet project={project} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteProjectSheet project={project} onClose={closeSheet} />}
    </>
  );
}
