import type { User } from '@traklin/domain/account/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { StatusChip } from '@/components/ui/status-chip';
import { useCurrentUser } from '@/hooks/use-account';

interface PersonRowProps {
  person: User;
  onPress?: () => void;
  trailingAction?: ReactNode;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps) {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === person.id;

  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={person.displayName} />}
      title={
        isCurrentUser ? t('account.people.you', { name: person.displayName }) : person.displayName
      }
      subtitle={person.email}
      trailing={
        person.status === 'invited' ? (
          <StatusChip label={t('account.people.invited')} tone="warning" />
        ) : (
          person.role === 'admin' && <StatusChip label={t('common.roles.admin')} tone="accent" />
        )
      }
    />
  );
}
