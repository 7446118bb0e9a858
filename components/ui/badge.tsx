import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Text } from './text';

const MAX_COUNT = 99;

/** A count of records that await the user. Renders nothing for zero. */
export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={styles.badge}>
      <Text variant="small" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
