import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import type { ButtonAction } from './button';
import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  count?: number;
  /** Muted text at the end, such as a total. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, count, detail, action }: SectionHeaderProps) {
  return (
    <Row gap="md">
      <Row fill align="baseline">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="label" tone="muted">
            {count}
          </Text>
        )}
      </Row>
      {detail ? (
        <Text variant="label" tone="muted" isTabular style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={18} tone="accent" />}
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  detail: { maxWidth: '60%' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    // The touch target overflows the header, which keeps one height with or without an action.
    marginVertical: -SPACING.md,
  },
});
