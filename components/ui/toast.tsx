import { View } from 'react-native';

import { THEMES } from '@/constants/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles, ThemeContext, useTheme } from '@/hooks/use-theme';
import type { ToastOptions } from '@/hooks/use-toast';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export function Toast({
  message,
  isError,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const styles = useStyles();
  const inverseTheme = useTheme().scheme === 'light' ? THEMES.dark : THEMES.light;
  useAnnouncement(message);

  return (
    <View role={isError ? 'alert' : 'status'} style={styles.toast}>
      <ThemeContext value={inverseTheme}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          tone={isError ? 'danger' : 'accent'}
        />
        <Text variant="label" fill numberOfLines={isError ? undefined : 3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            isCompact
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { padding: SPACING.md },
}));
