import { listInvitableUserIds } from '@traklin/domain/calls/participants';
import { isStaff } from '@traklin/domain/core/roles';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { MultiSelectField } from '@/components/ui/multi-select-field';
import { Select } from '@/components/ui/select';
import { useCurrentUser } from '@/hooks/use-account';
import { useField } from '@/hooks/use-field';
import { useRecords } from '@/hooks/use-records';
import type { CallFormValues } from '@/lib/calls/call-form';
import { compareNames } from '@/lib/format/compare-names';

/** The project, and the participants whom it allows. */
export function PeopleFields({ control }: { control: Control<CallFormValues> }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const projects = useRecords('projects');
  const users = useRecords('users');
  const [projectId, participantIds] = useWatch({ control, name: ['projectId', 'participantIds'] });
  const projectField = useField(control, 'projectId');
  const participantsField = useField(control, 'participantIds');

  function listInvitableIds(forProjectId: string | null): string[] {
    const project = projects.find(({ id }) => id === forProjectId);
    return listInvitableUserIds(currentUser, users, project);
  }

  function selectProject(newProjectId: string | null) {
    const invitableIds = listInvitableIds(newProjectId);
    const clientIds = projects.find(({ id }) => id === newProjectId)?.clientUserIds ?? [];
    const nextIds =
      participantIds.length === 0 && isStaff(currentUser) ? clientIds : participantIds;
    projectField.onChange(newProjectId);
    participantsField.onChange(nextIds.filter((userId) => invitableIds.includes(userId)));
  }

  const projectOptions = projects
    .filter((project) => project.status !== 'done' || project.id === projectId)
    .map((project) => ({ value: project.id, label: project.name }))
    .sort((first, second) => compareNames(first.label, second.label));
  const noProjectOption = { value: null, label: t('calls.form.noProject') };
  const options = isStaff(currentUser) ? [noProjectOption, ...projectOptions] : projectOptions;

  const listedIds = [...listInvitableIds(projectId), ...participantIds];
  const participantOptions = users
    .filter((user) => listedIds.includes(user.id))
    .sort((first, second) => compareNames(first.displayName, second.displayName))
    .map((user) => ({
      value: user.id,
      label: user.displayName,
      description: isStaff(user) ? undefined : t('common.roles.client'),
      leading: <Avatar name={user.displayName} size={36} />,
    }));

  return (
    <>
      {options.length > 1 && (
        <Select
          label={t('calls.form.project')}
          options={options}
          value={projectId}
          error={projectField.error}
          onChange={selectProject}
        />
      )}
      <MultiSelectField
        control={control}
        name="participantIds"
        label={t('calls.form.participants')}
        placeholder={t('calls.form.participantsPlaceholder')}
        options={participantOptions}
      />
    </>
  );
}
