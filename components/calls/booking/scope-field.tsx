import { scopeSchema } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/chips-field';
import { useHasFollowingCalls } from '@/hooks/calls/use-calls';
import type { FieldProps } from '@/hooks/use-field';

type ScopeFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & {
  call: Call;
};

/** Renders nothing unless later occurrences of `call` are scheduled. */
export function ScopeField<Values extends FieldValues>({
  call,
  ...field
}: ScopeFieldProps<Values>) {
  const { t } = useTranslation();
  const hasFollowingCalls = useHasFollowingCalls(call);
  if (!hasFollowingCalls) return null;

  const options = scopeSchema.options.map((value) => ({ value, label: t(`calls.scope.${value}`) }));
  return <ChipsField {...field} label={t('calls.scope.label')} options={options} />;
}
