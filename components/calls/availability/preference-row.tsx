import { SelectRow } from '@/components/ui/select-row';
import type { IconName } from '@/constants/icons';
import { useAction } from '@/hooks/use-action';

interface PreferenceRowProps<Value extends number | null> {
  title: string;
  icon: IconName;
  value: Value;
  choices: readonly Value[];
  formatValue: (value: Value) => string;
  onSave: (value: Value) => Promise<unknown>;
}

/** Saves the choice as soon as it is picked. A stored value outside `choices` is listed too. */
export function PreferenceRow<Value extends number | null>(props: PreferenceRowProps<Value>) {
  const { title, icon, value, choices, formatValue, onSave } = props;
  const { runAction } = useAction();
  const values = [...new Set([...choices, value])];

  return (
    <SelectRow
      label={title}
      icon={icon}
      value={value}
      options={values.map((choice) => ({ value: choice, label: formatValue(choice) }))}
      onChange={(choice) => runAction(() => onSave(choice))}
    />
  );
}
