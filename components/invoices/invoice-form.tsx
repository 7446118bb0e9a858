import { createInvoiceSchema } from '@traklin/domain/invoices/inputs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CurrencyField } from '@/components/ui/currency-field';
import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormPage } from '@/components/ui/form-page';
import { NumberField } from '@/components/ui/number-field';
import { SelectField } from '@/components/ui/select-field';
import { useField } from '@/hooks/use-field';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useZodForm } from '@/hooks/use-zod-form';
import { selectBillableProjects } from '@/store/invoices/selectors';

import { LinesEditor } from './lines-editor';

export type InvoiceFormValues = z.output<typeof createInvoiceSchema>;

interface InvoiceFormProps {
  isNew: boolean;
  defaultValues: InvoiceFormValues;
  onSubmit: (values: InvoiceFormValues) => Promise<void>;
}

export function InvoiceForm({ isNew, defaultValues, onSubmit }: InvoiceFormProps) {
  const { t } = useTranslation();
  const projects = useStoreSelector(selectBillableProjects);
  const form = useZodForm(createInvoiceSchema, defaultValues);
  const { control } = form;
  const linesField = useField(control, 'lines');
  const [projectId, issueDate, currency, taxRateBps, lines] = useWatch({
    control,
    name: ['projectId', 'issueDate', 'currency', 'taxRateBps', 'lines'],
  });

  // A rate that does not parse is NaN until it is corrected.
  const draft = {
    id: defaultValues.id,
    projectId,
    currency,
    lines,
    taxRateBps: taxRateBps || null,
  };
  const hasItemLines = lines.some((line) => line.itemId !== undefined);
  const projectOptions = projects.map(({ id, name, clientName }) => ({
    value: id,
    label: name,
    description: clientName,
  }));

  return (
    <FormPage
      title={t(isNew ? 'invoices.new' : 'invoices.detail.edit')}
      form={form}
      submitLabel={t('invoices.editor.save')}
      onSubmit={onSubmit}
    >
      <SelectField
        control={control}
        name="projectId"
        label={t('projects.project')}
        options={projectOptions}
        disabled={!isNew || hasItemLines}
        hint={isNew && hasItemLines ? t('invoices.editor.projectLocked') : undefined}
      />
      <FieldRow>
        <DateField control={control} name="issueDate" label={t('invoices.detail.issueDate')} />
        <DateField
          control={control}
          name="dueDate"
          label={t('invoices.detail.dueDate')}
          minimumDate={issueDate}
        />
      </FieldRow>
      <FieldRow>
        <CurrencyField
          control={control}
          name="currency"
          label={t('invoices.editor.currency')}
          disabled={lines.length > 0}
          hint={lines.length > 0 ? t('invoices.editor.currencyLocked') : undefined}
        />
        <NumberField
          control={control}
          name="taxRateBps"
          label={t('invoices.editor.taxRate')}
          placeholder={t('common.none')}
          decimalCount={2}
          suffix="%"
        />
      </FieldRow>
      <LinesEditor draft={draft} error={linesField.error} onChange={linesField.onChange} />
    </FormPage>
  );
}
