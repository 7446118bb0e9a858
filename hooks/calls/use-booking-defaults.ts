import { DEFAULT_DURATION_MIN } from '@traklin/domain/calls/inputs';
import { listInvitableUserIds } from '@traklin/domain/calls/participants';
import { isStaff } from '@traklin/domain/core/roles';

import { useCurrentUser } from '@/hooks/use-account';
import { useRecord, useRecords } from '@/hooks/use-records';
import { SINGLE_CALL_VALUES, type CallFormValues } from '@/lib/calls/call-form';

/** The first values of the booking form: a copy of `templateId`, or a call about `projectId`. */
export function useBookingDefaults(projectId?: string, templateId?: string): CallFormValues {
  const user = useCurrentUser();
  const users = useRecords('users');
  const projects = useRecords('projects');
  const template = useRecord('calls', templateId);

  const requestedProject = projects.find(({ id }) => id === (template?.projectId ?? projectId));
  const ownProject = projects.find(({ status }) => status === 'active') ?? projects[0];
  const project = requestedProject ?? (isStaff(user) ? undefined : ownProject);
  const invitableIds = listInvitableUserIds(user, users, project);

  function listLikelyParticipantIds(): string[] {
    if (template) return template.participantIds;
    if (isStaff(user)) return project?.clientUserIds ?? [];
    return invitableIds.length === 1 ? invitableIds : [];
  }

  return {
    ...SINGLE_CALL_VALUES,
    title: template?.title ?? '',
    agenda: '',
    medium: template?.medium ?? 'video',
    projectId: project?.id ?? null,
    startsAt: '',
    durationMin: template?.durationMin ?? DEFAULT_DURATION_MIN,
    participantIds: listLikelyParticipantIds().filter((userId) => invitableIds.includes(userId)),
  };
}
