import { Field } from '@/components/ui/field';
import type { ChoiceProps, OptionValue } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/segmented-control';

export function SegmentedField<Value extends OptionValue>({
  hint,
  ...choiceProps
}: ChoiceProps<Value> & { hint?: string }) {
  return (
    <Field label={choiceProps.label} hint={hint}>
      <SegmentedControl {...choiceProps} />
    </Field>
  );
}
