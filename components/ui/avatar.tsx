import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { getRecordColor } from '@/lib/format/record-color';

import { Text } from './text';

const TINT_ALPHA_HEX = '47';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person's initials. It is decorative, so show the name beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const tint = getRecordColor(name) + TINT_ALPHA_HEX;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.surface }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.avatar, { backgroundColor: tint }]} />
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
