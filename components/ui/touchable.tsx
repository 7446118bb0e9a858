import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. False avoids a flicker when a control is disabled only briefly. */
  isDimmed?: boolean | null;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  disabled,
  isDimmed = disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.62 }, disabled: { opacity: 0.5 } });
