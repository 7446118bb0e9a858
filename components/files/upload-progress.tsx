import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectUploadProgress } from '@/store/outbox/selectors';

/** A bar over the bottom of its parent, while the file is in the upload queue. */
export function UploadProgress({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const progress = useStoreSelector((state) => selectUploadProgress(state, fileId));
  if (progress === undefined) return null;

  return (
    <View style={styles.bar}>
      <ProgressBar value={progress} label={t('files.uploading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', start: SPACING.sm, end: SPACING.sm, bottom: SPACING.sm },
});
