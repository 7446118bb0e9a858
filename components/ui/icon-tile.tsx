import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** A tinted square that leads a row or replaces a missing picture. */
export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} tone={tone} size={Math.max(20, size * 0.4)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
