import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edge of content enlarged by `scale` from moving inside a frame `frameLength` long. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomView({ children }: { children: ReactNode }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, frame.get().width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, frame.get().height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), frame.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={(event) => frame.set(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
