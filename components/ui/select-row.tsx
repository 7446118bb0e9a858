import { useState } from 'react';

import type { IconName } from '@/constants/icons';

import { ListRow } from './list-row';
import type { ChoiceProps, OptionValue } from './option';
import { OptionSheet } from './option-sheet';

/** A row of a RowGroup that shows the current choice and opens the options. */
export function SelectRow<Value extends OptionValue>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { icon?: IconName }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
