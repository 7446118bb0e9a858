import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useStudio } from '@/hooks/use-account';

export function NoProjectState() {
  const { t } = useTranslation();
  const studio = useStudio();
  return (
    <EmptyState
      icon="home-outline"
      title={t('portal.noProject')}
      message={t('portal.noProjectHint', { studio: studio.name })}
    />
  );
}
