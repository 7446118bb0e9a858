import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@/lib/format/search';

import { Button, type ButtonAction } from './button';
import { List } from './list';
import { NoResultsState } from './no-results-state';
import type { Option, OptionValue } from './option';
import { OptionRow } from './option-row';
import { RowGroup } from './row-group';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | undefined)[];
  /** With `isMultiple`, each press toggles a value and the sheet stays open. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
  /** A button under the options, such as "New room". Pressing it closes the sheet. */
  action?: ButtonAction;
}

export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
  action,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>, key?: string) {
    return (
      <OptionRow
        key={key}
        option={option}
        role={isMultiple ? 'checkbox' : 'radio'}
        isSelected={selectedValues.includes(option.value)}
        onPress={() => {
          if (!isMultiple) onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  function handleActionPress() {
    onClose();
    action?.onPress();
  }

  const footer = (action || isMultiple) && (
    <>
      {action && <Button {...action} variant="secondary" onPress={handleActionPress} />}
      {isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    </>
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <RowGroup>{options.map((option) => renderOption(option, String(option.value)))}</RowGroup>
        {options.length === 0 && <Text tone="muted">{t('common.noOptions')}</Text>}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      body="fixed"
      toolbar={<SearchField value={query} onChange={setQuery} />}
      footer={footer}
    >
      <List
        items={options.filter((option) =>
          matchesSearch(query, option.label, option.description, option.keywords),
        )}
        getKey={(option) => String(option.value)}
        renderRow={renderOption}
        empty={<NoResultsState />}
      />
    </Sheet>
  );
}
