import { addDays } from '@traklin/domain/core/dates';

import type { ApiUser } from './api-user';
import { seedItem } from './items';
import { gardenHouse } from './project-data/garden-house';
import { penthouse } from './project-data/penthouse';
import { cafe, clinic, guestSuite } from './project-data/small-projects';
import type { SampleProject } from './project-data/types';
import { SAMPLE_PROJECT_IDS } from './project-ids';
import type { SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

interface ProjectSeed extends SampleProject {
  id: string;
  /** The first user creates the project and its records. */
  team: [ApiUser, ...ApiUser[]];
  client?: ApiUser;
}

async function seedTasks(
  { id: projectId, team, doneTasks, openTasks }: ProjectSeed,
  today: string,
) {
  for (const [taskIndex, [title, dayOffset]] of [...doneTasks, ...openTasks].entries()) {
    await team[0].callEndpoint('createTask', {
      id: getSampleId('task', title),
      projectId,
      title,
      dueDate: dayOffset === null ? null : addDays(today, dayOffset),
      assigneeId: team[taskIndex % team.length]?.id,
      done: taskIndex < doneTasks.length,
    });
  }
}

async function seedMilestones({ id: projectId, team, milestones }: ProjectSeed, today: string) {
  for (const [title, dayOffset] of milestones) {
    await team[0].callEndpoint('createMilestone', {
      id: getSampleId('milestone', projectId, title),
      projectId,
      title,
      date: addDays(today, dayOffset),
      done: dayOffset < 0,
    });
  }
}

async function seedRooms(
  { id: projectId, team, client, itemsByRoomName }: ProjectSeed,
  today: string,
) {
  const [designer] = team;
  for (const [name, items] of Object.entries(itemsByRoomName)) {
    const roomId = getSampleId('room', projectId, name);
    await designer.callEndpoint('createRoom', { id: roomId, projectId, name });
    for (const item of items) {
      await seedItem(item, { projectId, roomId, designer, approver: client ?? designer, today });
    }
  }
}

export async function seedProjects({ users, today }: SampleContext): Promise<void> {
  const { admin, member, secondMember, client, hebrewClient } = users;
  const projects: ProjectSeed[] = [
    { ...guestSuite, id: SAMPLE_PROJECT_IDS.guestSuite, team: [admin, member], client },
    { ...clinic, id: SAMPLE_PROJECT_IDS.clinic, team: [admin] },
    { ...cafe, id: SAMPLE_PROJECT_IDS.cafe, team: [member, secondMember] },
    {
      ...gardenHouse,
      id: SAMPLE_PROJECT_IDS.gardenHouse,
      team: [admin, member, secondMember],
      client: hebrewClient,
    },
    { ...penthouse, id: SAMPLE_PROJECT_IDS.penthouse, team: [admin, member, secondMember], client },
  ];

  for (const project of projects) {
    await project.team[0].callEndpoint('createProject', {
      ...project.details,
      id: project.id,
      startDate: addDays(today, project.startDayOffset),
      memberIds: project.team.map((user) => user.id),
      clientUserIds: project.client ? [project.client.id] : [],
    });
    await seedTasks(project, today);
    await seedMilestones(project, today);
    await seedRooms(project, today);
  }
}
