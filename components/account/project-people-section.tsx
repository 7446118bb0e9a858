import type { User } from '@traklin/domain/account/records';
import { hasAccess } from '@traklin/domain/account/status';
import { isStaff } from '@traklin/domain/core/roles';
import type { Project } from '@traklin/domain/projects/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button, type ButtonAction } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';
import { sortPeople } from '@/lib/account/people';

import { InviteSheet } from './invite-sheet';
import { PersonRow } from './person-row';

interface ProjectPeopleSectionProps {
  project: Project;
  field: 'memberIds' | 'clientUserIds';
  isEditable: boolean;
}

/** A project's team or its clients. Each change goes to the server at once. */
export function ProjectPeopleSection({ project, field, isEditable }: ProjectPeopleSectionProps) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const confirm = useConfirm();
  const submitWrite = useWrite();
  const currentUser = useCurrentUser();
  const users = sortPeople(useRecords('users'));
  const [openSheet, setOpenSheet] = useState<'add' | 'invite' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const userIds = project[field];
  const isTeam = field === 'memberIds';
  const people = users.filter((user) => userIds.includes(user.id) && user.status !== 'deleted');
  const candidates = users.filter(
    (user) => hasAccess(user) && isStaff(user) === isTeam && !userIds.includes(user.id),
  );
  const canInvite = !isTeam || currentUser.role === 'admin';
  const inviteAction: ButtonAction = {
    label: t(isTeam ? 'account.invite.title' : 'account.invite.clientTitle'),
    icon: 'mail-outline',
    onPress: () => setOpenSheet('invite'),
  };

  async function saveUserIds(nextUserIds: string[]) {
    const edit = { id: project.id, [field]: nextUserIds, was: { [field]: userIds } };
    await runAction(() => submitWrite('updateProjectTeam', edit));
  }

  const addPerson = (userId: string) => saveUserIds([...userIds, userId]);

  async function removePerson(person: User) {
    const isConfirmed = await confirm({
      title: t('account.team.removeTitle', { name: person.displayName }),
      message: t(`account.team.${field}.removeMessage`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveUserIds(userIds.filter((userId) => userId !== person.id));
  }

  return (
    <Section title={t(`account.team.${field}.title`)} count={people.length}>
      <Text variant="caption" tone="muted">
        {t(`account.team.${field}.hint`)}
      </Text>
      <RowGroup>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailingAction={
              isEditable && (
                <IconButton
                  icon="remove-circle-outline"
                  variant="plain"
                  label={t('account.team.remove', { name: person.displayName })}
                  disabled={isPending}
                  onPress={() => removePerson(person)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {isEditable && (
        <Button
          variant="secondary"
          icon="add"
          label={t(`account.team.${field}.add`)}
          isLoading={isPending}
          onPress={() => setOpenSheet(canInvite && candidates.length === 0 ? 'invite' : 'add')}
        />
      )}
      {openSheet === 'add' && (
        <OptionSheet
          title={t(`account.team.${field}.add`)}
          options={candidates.map((user) => ({
            value: user.id,
            label: user.displayName,
            description: user.email ?? undefined,
            leading: <Avatar name={user.displayName} />,
          }))}
          selectedValues={[]}
          action={canInvite ? inviteAction : undefined}
          onSelect={addPerson}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'invite' && (
        <InviteSheet
          fixedRole={isTeam ? 'member' : 'client'}
          initialName={!isTeam && people.length === 0 ? project.clientName : ''}
          onInvited={addPerson}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
