import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import type { ButtonAction } from './button';
import { Column } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  children?: ReactNode;
}

/** An inline message. Screen readers announce one whose tone is `danger`. */
export function Notice({ message, title, tone = 'accent', icon, action, children }: NoticeProps) {
  const { colors } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'} size={20} tone={tone} />
      <Column fill gap="xs">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tone={tone}>
              {action.label}
            </Text>
            <Icon name={action.icon ?? 'chevron-forward'} size={14} tone={tone} />
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
});
