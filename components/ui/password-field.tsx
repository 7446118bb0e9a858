import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useControlStyles } from './control-styles';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface PasswordFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** Tells a password manager whether to fill a saved password or suggest a new one. */
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={controlStyles.trailingButton}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}
