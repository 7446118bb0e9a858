import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

interface BackdropProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

export function Backdrop({ progress, onPress }: BackdropProps) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={() => onPress()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
    </Animated.View>
  );
}
