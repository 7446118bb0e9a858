import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

export function QuestionBubble({ question, caption }: { question: string; caption: string }) {
  const styles = useStyles();

  return (
    <View style={styles.bubble}>
      <Text isUserText>{question}</Text>
      <Text variant="small" tone="muted" align="end">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
}));
