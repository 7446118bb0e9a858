import { Fragment } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/ui/currency-field';
import { DateField } from '@/components/ui/date-field';
import { MoneyField } from '@/components/ui/money-field';
import { NumberField } from '@/components/ui/number-field';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { TimeZoneField } from '@/components/ui/time-zone-field';
import type { FieldProps } from '@/hooks/use-field';
import { FIELD_TYPES, type FieldName } from '@/lib/sync/entry-fields';

import { InstantField } from './instant-field';
import { ReferenceField } from './reference-field';

interface EntryInputProps {
  control: FieldProps<FieldValues>['control'];
  name: FieldName;
  /** The edited record's values under the form's current ones. */
  values: FieldValues;
}

/** The form control for one input field of a rejected write. */
export function EntryInput({ control, name, values }: EntryInputProps) {
  const { t } = useTranslation();
  const fieldProps = { control, name, label: t(`sync.fields.${name}`) };
  const type = FIELD_TYPES[name];

  switch (type) {
    case 'integer':
      return <NumberField {...fieldProps} />;
    case 'basisPoints':
      return <NumberField {...fieldProps} decimalCount={2} suffix="%" />;
    case 'amount':
      return <MoneyField {...fieldProps} currency={values.currency} />;
    case 'currency':
      return <CurrencyField {...fieldProps} />;
    case 'timeZone':
      return <TimeZoneField {...fieldProps} />;
    case 'date':
      return <DateField {...fieldProps} />;
    case 'instant':
      return values[name] ? <InstantField {...fieldProps} /> : null;
    case 'boolean':
      return <SwitchField {...fieldProps} />;
    case 'project':
    case 'room':
    case 'assignee':
      return <ReferenceField {...fieldProps} type={type} projectId={values.projectId} />;
    case 'url':
    case 'phone':
      return <TextField {...fieldProps} kind={type} isNullable={type === 'url'} />;
    case 'invoiceLines':
      return values.lines.map((_line: unknown, lineIndex: number) => (
        <Fragment key={lineIndex}>
          <TextField
            control={control}
            name={`lines.${lineIndex}.description`}
            label={t('sync.fields.description')}
          />
          <MoneyField
            control={control}
            name={`lines.${lineIndex}.amountMinor`}
            label={t('sync.lineAmount')}
            currency={values.currency}
            allowsNegative
          />
        </Fragment>
      ));
    default:
      return <TextField {...fieldProps} multiline={type === 'paragraph'} />;
  }
}
