import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import type { TextTone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const DIRECTIONAL_ICON = /^((chevron|arrow|caret)-(back|forward|undo|redo)|send|log-(in|out))/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative glyph, hidden from screen readers. Directional glyphs mirror in Hebrew. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps) {
  const { colors } = useTheme();
  const { isRtl } = useLanguage();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={isRtl && DIRECTIONAL_ICON.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
