import type { User } from '@traklin/domain/account/records';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { usePersonActions } from '@/hooks/account/use-person-actions';
import { useRoleOptions } from '@/hooks/account/use-role-options';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import { getPhoneUrl } from '@/lib/format/phone-url';

export function PersonSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const roleOptions = useRoleOptions();
  const { isPending, ...actions } = usePersonActions(person);
  const isAdmin = currentUser.role === 'admin';
  const isDeactivated = person.status === 'deactivated';
  const isInvited = person.status === 'invited';

  return (
    <Sheet title={person.displayName} subtitle={t(`common.roles.${person.role}`)} onClose={onClose}>
      {isInvited && (
        <Notice
          tone="warning"
          icon="mail-unread-outline"
          message={t('account.people.invitedNotice')}
        />
      )}
      {isDeactivated && <Notice tone="neutral" message={t('account.people.deactivatedNotice')} />}
      <PersonDetails person={person} />
      {isAdmin && !isDeactivated && (
        <Select
          label={t('account.role')}
          options={roleOptions}
          value={person.role}
          disabled={isPending}
          onChange={actions.changeRole}
        />
      )}
      {isInvited && (isAdmin || person.role === 'client') && (
        <Button
          variant="secondary"
          label={t('account.people.resend')}
          disabled={isPending}
          onPress={actions.resendInvitation}
        />
      )}
      {isAdmin && !isDeactivated && person.id !== currentUser.id && (
        <Button
          variant="danger"
          label={t('account.people.deactivate')}
          disabled={isPending}
          onPress={actions.deactivatePerson}
        />
      )}
      {isAdmin && isDeactivated && (
        <Button
          variant="secondary"
          label={t('account.people.reactivate')}
          disabled={isPending}
          onPress={actions.reactivatePerson}
        />
      )}
    </Sheet>
  );
}

function PersonDetails({ person: { id, email, phone } }: { person: User }) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { system } = useDevice();
  const { runAction } = useAction();
  const projectNames = useRecords('projects')
    .filter((project) => project.memberIds.includes(id) || project.clientUserIds.includes(id))
    .map((project) => project.name)
    .sort();
  const phoneUrl = getPhoneUrl(phone);
  const openUrl = (url: string) => runAction(() => system.openUrl(url));

  return (
    <RowGroup>
      {email ? (
        <ListRow icon="mail-outline" title={email} onPress={() => openUrl(`mailto:${email}`)} />
      ) : null}
      {phone ? (
        <ListRow
          icon="call-outline"
          title={phone}
          onPress={phoneUrl ? () => openUrl(phoneUrl) : undefined}
        />
      ) : null}
      {projectNames.length > 0 ? (
        <ListRow
          icon="albums-outline"
          title={t('account.people.projectCount', { count: projectNames.length })}
          subtitle={joinParts(...projectNames)}
        />
      ) : (
        <ListRow
          icon="albums-outline"
          title={t('account.people.noProjects')}
          subtitle={t('account.people.noProjectsHint')}
        />
      )}
    </RowGroup>
  );
}
