import { inviteUserSchema } from '@traklin/domain/account/inputs';
import type { User } from '@traklin/domain/account/records';
import { languageSchema } from '@traklin/domain/account/session';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/chips-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { TimeZoneField } from '@/components/ui/time-zone-field';
import { useRoleOptions } from '@/hooks/account/use-role-options';
import { useStudio } from '@/hooks/use-account';
import { useCreateId } from '@/hooks/use-create-id';
import { useLanguage } from '@/hooks/use-language';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

interface InviteSheetProps {
  /** Without it, the sheet asks for the role. */
  fixedRole?: User['role'];
  initialName?: string;
  onInvited?: (userId: string) => unknown;
  onClose: () => void;
}

export function InviteSheet({ fixedRole, initialName = '', onInvited, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { timeZone } = useStudio();
  const { showToast } = useToast();
  const submitWrite = useWrite();
  const roleOptions = useRoleOptions();
  const [id] = useState(useCreateId());
  const form = useZodForm(inviteUserSchema, {
    id,
    displayName: initialName,
    email: '',
    // No role is preselected, because a client invited as a member would see every project.
    role: fixedRole,
    language,
    timeZone,
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormSheet
      title={t(fixedRole === 'client' ? 'account.invite.clientTitle' : 'account.invite.title')}
      subtitle={t('account.invite.intro')}
      submitLabel={t('account.invite.submit')}
      form={form}
      onClose={onClose}
      onSubmit={async (invitation) => {
        await submitWrite('inviteUser', invitation);
        showToast({ message: t('account.invite.sent', { name: invitation.displayName }) });
        await onInvited?.(id);
      }}
    >
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('account.name')}
        autoFocus={initialName === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        autoFocus={initialName !== ''}
        autoComplete="off"
      />
      {!fixedRole && (
        <ChipsField
          control={form.control}
          name="role"
          label={t('account.role')}
          hint={role && t(`account.people.roleDescriptions.${role}`)}
          options={roleOptions}
        />
      )}
      <ChipsField
        control={form.control}
        name="language"
        label={t('account.invite.language')}
        options={languageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
      />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label={t('account.timeZone')}
        hint={t('account.invite.timeZoneHint')}
      />
    </FormSheet>
  );
}
