import { profileFieldsSchema } from '@traklin/domain/account/inputs';
import { buildSingletonEdit } from '@traklin/domain/core/edit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/flex';
import { FormPage } from '@/components/ui/form-page';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TimeZoneField } from '@/components/ui/time-zone-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useCurrentUser } from '@/hooks/use-account';
import { useZodForm } from '@/hooks/use-zod-form';
import { goBack } from '@/lib/navigation/go-back';

const profileFormSchema = profileFieldsSchema.pick({
  displayName: true,
  phone: true,
  timeZone: true,
});

export function ProfileForm() {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit();
  const [originalUser] = useState(useCurrentUser());
  const form = useZodForm(profileFormSchema, originalUser);

  return (
    <FormPage
      title={t('account.profile.title')}
      form={form}
      onSubmit={async (values) => {
        await saveEdit('updateMe', buildSingletonEdit(originalUser, values));
        goBack();
      }}
    >
      <Column align="center" gap="sm">
        <Avatar name={originalUser.displayName} size={80} />
        <Text tone="muted" align="center">
          {originalUser.email}
        </Text>
      </Column>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('account.name')}
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('account.phone')}
        autoComplete="tel"
      />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label={t('account.timeZone')}
        hint={t('account.profile.timeZoneHint')}
      />
    </FormPage>
  );
}
