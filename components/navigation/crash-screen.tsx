import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useDevice } from '@/hooks/use-device';

export function CrashScreen({
  error,
  retry,
  canNavigate = true,
}: ErrorBoundaryProps & { canNavigate?: boolean }) {
  const { t } = useTranslation();
  const { crashReporter } = useDevice();

  useEffect(() => crashReporter.captureError(error), [crashReporter, error]);

  return (
    <EmptyState
      icon="construct-outline"
      title={t('navigation.crash.title')}
      message={t('navigation.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    >
      {canNavigate && (
        <Button
          variant="ghost"
          label={t('navigation.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      )}
    </EmptyState>
  );
}
