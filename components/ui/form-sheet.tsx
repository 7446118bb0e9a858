import { useFormState, type FieldValues } from 'react-hook-form';

import { useConfirmDiscard } from '@/hooks/use-confirm-discard';
import { useSubmit } from '@/hooks/use-submit';
import type { ZodForm } from '@/hooks/use-zod-form';

import { Sheet, type SheetProps } from './sheet';
import { SubmitFooter, type SubmitOptions } from './submit-footer';

interface FormSheetProps<Input extends FieldValues, Output> extends SheetProps, SubmitOptions {
  form: ZodForm<Input, Output>;
  /** The sheet closes when this resolves, unless it resolves to `false`. */
  onSubmit: (values: Output) => unknown;
}

/** A Sheet with a submit button. It asks before closing on unsaved changes. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  ...props
}: FormSheetProps<Input, Output>) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useSubmit(form, async (values) => {
    if ((await onSubmit(values)) !== false) onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...props}
      onClose={requestClose}
      footer={<SubmitFooter {...props} submission={submission} />}
    />
  );
}
