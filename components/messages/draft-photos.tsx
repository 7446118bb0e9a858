import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import type { LocalFile } from '@/lib/files/local-file';

interface DraftPhotosProps {
  photos: LocalFile[];
  onRemove: (photo: LocalFile) => void;
}

export function DraftPhotos({ photos, onRemove }: DraftPhotosProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map((photo) => (
        <Touchable
          key={photo.uri}
          aria-label={t('files.removePhoto')}
          onPress={() => onRemove(photo)}
        >
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="none"
            accessibilityLabel=""
            style={styles.photo}
          />
          <View style={styles.removeMark}>
            <Icon name="close" size={14} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: SPACING.sm },
  photo: { width: 64, height: 64, borderRadius: RADIUS.control },
  removeMark: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
