import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Column } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';
import { useAppClient } from '@/hooks/use-app-client';
import { useConfirm } from '@/hooks/use-confirm';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useUnsentCount } from '@/hooks/use-sync';
import { useTheme } from '@/hooks/use-theme';

/** Shown while the phone has no replica: after sign-in, or when the stored one was damaged. */
export function FirstSyncProgress() {
  const { t } = useTranslation();
  const { syncNow, signOut } = useAppClient();
  const { errorCode, isSyncing } = useStoreSelector((state) => state.sync);
  const studio = useStudio();
  const unsentCount = useUnsentCount();
  const confirm = useConfirm();

  async function handleSignOut() {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: t('sync.firstSync.signOut'),
        message: t('sync.firstSync.unsentWarning', { count: unsentCount }),
        confirmLabel: t('sync.firstSync.signOut'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {errorCode && !isSyncing ? (
        <ErrorState
          title={t('sync.firstSync.failedTitle')}
          error={{ code: errorCode }}
          onRetry={syncNow}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('sync.firstSync.title', { studio: studio.name })}
          message={t('sync.firstSync.message')}
        >
          <DownloadProgress />
        </EmptyState>
      )}
      <Button variant="ghost" label={t('sync.firstSync.signOut')} onPress={handleSignOut} />
    </ScrollView>
  );
}

function DownloadProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const progress = useStoreSelector((state) => state.sync.progress);
  const label = t('sync.firstSync.progress');
  const fraction = progress && progress.receivedCount / progress.totalCount;

  return (
    <Column gap="sm" style={styles.progress}>
      {fraction === null ? (
        <ActivityIndicator aria-label={label} color={colors.accent} />
      ) : (
        <>
          <ProgressBar value={fraction} label={label} />
          <Text variant="label" tone="muted" align="center" isTabular>
            {formatPercent(fraction)}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  progress: { width: 220, minHeight: 40 },
});
