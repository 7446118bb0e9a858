import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { usePendingSharedText } from '@/hooks/share-import/use-shared-text';

export function PendingShareNotice() {
  const { t } = useTranslation();
  const sharedText = usePendingSharedText();
  if (sharedText === null) return null;
  return <Notice icon="link-outline" message={t('shareImport.signInFirst')} />;
}
