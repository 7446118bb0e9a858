import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, READABLE_WIDTH, SPACING } from '@/constants/layout';
import { useOverlayTransition } from '@/hooks/use-overlay-transition';
import { createThemedStyles } from '@/hooks/use-theme';

import { Backdrop } from './backdrop';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

interface SheetFrameProps {
  label: string;
  header: ReactNode;
  children: ReactNode;
  isFullHeight: boolean;
  onClose: () => void;
}

/** The moving surface of a Sheet. Dragging `header` down asks to close it. */
export function SheetFrame({ label, header, children, isFullHeight, onClose }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useOverlayTransition(onClose);
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // `onClose` can decline, as a form with unsaved changes does.
      dragOffset.set(withTiming(0));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() + dragOffset.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
      <Backdrop progress={progress} onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[styles.sheet, isFullHeight && styles.fullHeight, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...READABLE_WIDTH,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
}));
