import type { FileVariant } from '@traklin/domain/files/inputs';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { useImageUri } from '@/hooks/files/use-image-uri';
import { createThemedStyles } from '@/hooks/use-theme';

interface FileImageProps {
  fileId: string | null;
  variant: FileVariant;
  style?: StyleProp<ViewStyle>;
  /** Shown on the tinted tile while there is no picture. */
  icon?: IconName;
  /** Omit it when nearby text already names the picture. */
  label?: string;
  contentFit?: 'cover' | 'contain';
}

export function FileImage({
  fileId,
  variant,
  style,
  icon = 'image-outline',
  label = '',
  contentFit = 'cover',
}: FileImageProps) {
  const styles = useStyles();
  const uri = useImageUri(fileId, variant);

  return (
    <View style={[styles.tile, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={fileId}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={26} tone="accent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
