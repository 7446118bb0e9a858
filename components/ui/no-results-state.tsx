import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

/** The empty state of a list whose search matches nothing. */
export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    />
  );
}
