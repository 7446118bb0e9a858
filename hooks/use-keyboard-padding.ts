import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useAnimatedStyle } from 'react-native-reanimated';

/** Returns a bottom padding that follows the keyboard, less the `bottomInset` that it covers first. */
export function useKeyboardPadding(bottomInset: number) {
  // `keyboardOffset` is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();

  return useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.get() - bottomInset),
  }));
}
