import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { useControlStyles } from './control-styles';
import { Field, type FieldFrameProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

export interface PickerProps extends FieldFrameProps {
  placeholder?: string;
  disabled?: boolean;
}

interface PickerButtonProps extends PickerProps {
  valueText?: string | null;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A labelled control that looks like an input and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: PickerButtonProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const text = valueText || (placeholder ?? t('common.choose'));
  const isClearable = onClear && Boolean(valueText) && !disabled;

  return (
    <Field {...fieldProps}>
      <View
        style={[
          controlStyles.frame,
          Boolean(fieldProps.error) && controlStyles.invalid,
          disabled && controlStyles.readOnly,
        ]}
      >
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text fill tone={valueText ? 'text' : 'muted'} numberOfLines={2}>
            {text}
          </Text>
          {icon && !isClearable && <Icon name={icon} size={18} tone="muted" />}
        </Touchable>
        {isClearable && (
          <View style={controlStyles.trailingButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('common.clear')}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
