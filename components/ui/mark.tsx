import { Image } from 'expo-image';

import { useTheme } from '@/hooks/use-theme';

const MARK_SOURCES = {
  light: require('../../assets/images/splash-icon.png'),
  dark: require('../../assets/images/splash-icon-dark.png'),
};

/** The arched doorway. */
export function Mark({ size }: { size: number }) {
  const { scheme } = useTheme();
  return (
    <Image
      source={MARK_SOURCES[scheme]}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
