import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import type { ConfirmOptions } from '@/hooks/use-confirm';
import { useOverlayTransition } from '@/hooks/use-overlay-transition';
import { createThemedStyles } from '@/hooks/use-theme';

import { Backdrop } from './backdrop';
import { Button } from './button';
import { Column } from './flex';
import { Text } from './text';
import { VersionComparison } from './version-comparison';

export interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  comparisons,
  confirmLabel,
  cancelLabel,
  isDestructive,
  alternative,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);
  const progress = useOverlayTransition(handleCancel);
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  return (
    <View style={styles.container}>
      <Backdrop progress={progress} onPress={handleCancel} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleCancel}
        style={[styles.dialog, zoomStyle]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </Column>
          {comparisons?.map((comparison) => (
            <VersionComparison key={comparison.label} {...comparison} />
          ))}
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerSolid' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {alternative && (
              <Button
                label={alternative.label}
                variant="secondary"
                onPress={() => {
                  alternative.onPress();
                  handleCancel();
                }}
              />
            )}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={handleCancel}
            />
          </Column>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: SPACING.xl, padding: SPACING.xl },
}));
