import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Button, type ButtonAction } from './button';
import { Column } from './flex';
import { Icon } from './icon';
import { Text } from './text';

const ARCH_WIDTH = 84;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Column gap="none" align="center">
        <View style={styles.arch}>
          <Icon name={icon} size={34} tone="accent" />
        </View>
        <View style={styles.baseline} />
      </Column>
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  arch: {
    width: ARCH_WIDTH,
    height: 104,
    paddingTop: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: ARCH_WIDTH / 2,
    borderTopEndRadius: ARCH_WIDTH / 2,
    backgroundColor: colors.accentTint,
  },
  baseline: {
    width: 132,
    height: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: 0.35,
  },
  texts: { maxWidth: 320 },
}));
