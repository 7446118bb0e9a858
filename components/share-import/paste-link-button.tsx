import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { CONTROL_HEIGHT } from '@/constants/layout';

export function PasteLinkButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="link-outline"
      size={CONTROL_HEIGHT}
      label={t('shareImport.pasteLink')}
      onPress={() => router.push(`/share-import?projectId=${projectId}`)}
    />
  );
}
