import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useRecord } from '@/hooks/use-records';

/** Tells staff that an item awaits approval in a project that no client can open. */
export function NoClientNotice({ item }: { item: Item }) {
  const { t } = useTranslation();
  const project = useRecord('projects', item.projectId);
  if (item.status !== 'awaiting_approval' || project?.clientUserIds.length !== 0) return null;

  return (
    <Notice
      message={t('items.noClient')}
      action={{
        label: t('projects.team'),
        onPress: () => router.push(`/projects/${project.id}/team`),
      }}
    />
  );
}
