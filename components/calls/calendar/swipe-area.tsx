import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '@/hooks/use-language';

const MIN_SWIPE_DISTANCE = 32;
const MAX_VERTICAL_DRIFT = 16;

interface SwipeAreaProps {
  /** Receives 1 for the next page and -1 for the previous one, in reading order. */
  onSwipe: (pageCount: number) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const { isRtl } = useLanguage();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .onEnd(({ translationX }, hasCompleted) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      if (hasCompleted) onSwipe(isForward ? 1 : -1);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
