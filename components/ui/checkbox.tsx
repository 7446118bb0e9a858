import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();

  function handlePress() {
    void selectionAsync();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} tone="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
