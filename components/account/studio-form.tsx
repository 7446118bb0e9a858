import { studioFieldsSchema } from '@traklin/domain/account/inputs';
import { buildSingletonEdit } from '@traklin/domain/core/edit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogoField } from '@/components/files/logo-field';
import { ChipsField } from '@/components/ui/chips-field';
import { CountryField } from '@/components/ui/country-field';
import { CurrencyField } from '@/components/ui/currency-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormPage } from '@/components/ui/form-page';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { TimeZoneField } from '@/components/ui/time-zone-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useStudio } from '@/hooks/use-account';
import { useZodForm } from '@/hooks/use-zod-form';
import { goBack } from '@/lib/navigation/go-back';

const studioFormSchema = studioFieldsSchema.omit({ logoFileId: true });

export function StudioForm() {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit();
  const [originalStudio] = useState(useStudio());
  const form = useZodForm(studioFormSchema, originalStudio);
  const { control } = form;

  return (
    <FormPage
      title={t('account.studio.title')}
      form={form}
      onSubmit={async (values) => {
        await saveEdit('updateStudio', buildSingletonEdit(originalStudio, values));
        goBack();
      }}
    >
      <TextField control={control} name="name" kind="name" label={t('account.studio.name')} />
      <LogoField />
      <TextField
        control={control}
        name="address"
        label={t('account.studio.address')}
        multiline
        minLineCount={2}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('account.studio.phone')}
        hint={t('account.studio.phoneHint')}
      />
      <FieldRow>
        <CountryField control={control} name="country" label={t('account.studio.country')} />
        <TextField
          control={control}
          name="taxNumber"
          kind="code"
          label={t('account.studio.taxNumber')}
        />
      </FieldRow>

      <Section title={t('account.studio.calendar')}>
        <TimeZoneField
          control={control}
          name="timeZone"
          label={t('account.timeZone')}
          hint={t('account.studio.timeZoneHint')}
        />
        <ChipsField
          control={control}
          name="weekStart"
          label={t('account.studio.workingWeek')}
          options={[
            { value: 'sun', label: t('account.studio.sundayToThursday') },
            { value: 'mon', label: t('account.studio.mondayToFriday') },
          ]}
        />
      </Section>

      <Section title={t('account.studio.invoicing')}>
        <FieldRow>
          <CurrencyField
            control={control}
            name="defaultCurrency"
            label={t('account.studio.currency')}
          />
          <NumberField
            control={control}
            name="defaultTaxRateBps"
            label={t('account.studio.taxRate')}
            decimalCount={2}
            suffix="%"
            placeholder={t('common.none')}
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            control={control}
            name="paymentTermsDays"
            label={t('account.studio.paymentTerms')}
            suffix={t('account.studio.days')}
          />
          <NumberField
            control={control}
            name="nextInvoiceNumber"
            label={t('account.studio.nextInvoiceNumber')}
          />
        </FieldRow>
        <TextField
          control={control}
          name="bankDetails"
          label={t('account.studio.bankDetails')}
          hint={t('account.studio.bankDetailsHint')}
          multiline
          minLineCount={4}
        />
      </Section>
    </FormPage>
  );
}
