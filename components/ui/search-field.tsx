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

  return (
    <Input
      role="searchbox"
      aria-label={searchLabel}
      placeholder={searchLabel}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} tone="muted" />}
      trailing={
        value !== '' && (
          <View style={controlStyles.trailingButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('common.clear')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
