import { ALL_ROLES } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

export function useRoleOptions() {
  const { t } = useTranslation();

  return ALL_ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`account.people.roleDescriptions.${role}`),
  }));
}
