import { useFormState, type FieldValues } from 'react-hook-form';

import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import type { ZodForm } from '@/hooks/use-zod-form';

import { Page, type PageProps } from './page';
import { SubmitFooter, type SubmitOptions } from './submit-footer';

interface FormPageProps<Input extends FieldValues, Output> extends PageProps, SubmitOptions {
  form: ZodForm<Input, Output>;
  /** Saves, then navigates away. Resolving to `false` means that nothing was saved. */
  onSubmit: (values: Output) => unknown;
}

/** A Page with a submit button. It asks before leaving with unsaved changes. */
export function FormPage<Input extends FieldValues, Output>({
  form,
  onSubmit,
  ...props
}: FormPageProps<Input, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useSubmit(form, async (values) => {
    if ((await onSubmit(values)) !== false) form.reset(form.getValues());
  });
  useLeaveGuard(isDirty && !submission.isSubmitting);

  return <Page {...props} footer={<SubmitFooter {...props} submission={submission} />} />;
}
