import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useControlStyles } from './control-styles';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  value: string;
  onChange: (query: string) => void;
  /** The placeholder and the screen reader's label. */
  label?: string;
}

export function SearchField({ value, onChange, label }: SearchFieldProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const searchLabel = label ?? t('common.search');
  // In a sheet `value` arrives one render late. A native input would revert each keystroke until
  // then, which moves the cursor and breaks the keyboard's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <Input
      role="searchbox"
      aria-label={searchLabel}
      placeholder={searchLabel}
      value={text}
      onChangeText={handleChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} tone="muted" />}
      trailing={
        text !== '' && (
          <View style={controlStyles.trailingButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('common.clear')}
              onPress={() => handleChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
