import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/i18n/error-messages';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
