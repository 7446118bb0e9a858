import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { CheckboxMark } from './checkbox';
import { Column } from './flex';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import type { Option, OptionValue } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionRowProps {
  option: Option<OptionValue>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {option.icon && <IconTile icon={option.icon} />}
      {option.leading}
      <Column fill gap="none">
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
        {option.description ? (
          <Text variant="caption" tone="muted">
            {option.description}
          </Text>
        ) : null}
      </Column>
      {role === 'checkbox' && <CheckboxMark isChecked={isSelected} />}
      {role === 'radio' && isSelected && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
