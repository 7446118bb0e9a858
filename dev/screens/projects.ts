import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const { penthouse, gardenHouse, cafe, clinic } = SAMPLE_PROJECT_IDS;

async function pressMenuAction(device: BrowserDevice, label: string) {
  await device.pressButton(device.t('common.moreActions'));
  await device.pressButton(label);
}

export const projectScreens: Screen[] = [
  { name: 'projects', role: 'admin', route: '/' },
  { name: 'projects-empty', role: 'emptyStudioAdmin', route: '/' },
  {
    name: 'project-create',
    role: 'admin',
    route: '/',
    steps: (device) => device.pressButton(device.t('projects.new')),
  },
  { name: 'project-overview', role: 'admin', route: `/projects/${penthouse}` },
  {
    name: 'project-edit',
    role: 'admin',
    route: `/projects/${penthouse}`,
    steps: (device) => pressMenuAction(device, device.t('projects.edit')),
  },
  {
    name: 'project-delete',
    role: 'admin',
    route: `/projects/${cafe}`,
    steps: (device) => pressMenuAction(device, device.t('projects.deletion.title')),
  },
  {
    name: 'project-due-this-week',
    role: 'admin',
    route: `/work-list?filter=dueThisWeek&projectId=${penthouse}`,
  },
  { name: 'project-tasks', role: 'admin', route: `/projects/${penthouse}?tab=tasks` },
  {
    name: 'project-task-edit',
    role: 'admin',
    route: `/projects/${penthouse}?tab=tasks`,
    steps: (device) => device.pressButton(/Find a calmer rug/),
  },
  { name: 'project-items', role: 'admin', route: `/projects/${penthouse}?tab=items` },
  { name: 'project-items-hebrew', role: 'admin', route: `/projects/${gardenHouse}?tab=items` },
  { name: 'project-items-empty', role: 'admin', route: `/projects/${clinic}?tab=items` },
  {
    name: 'project-rooms',
    role: 'admin',
    route: `/projects/${penthouse}?tab=items`,
    steps: (device) => device.pressButton(device.t('rooms.title')),
  },
  {
    name: 'project-room-delete',
    role: 'admin',
    route: `/projects/${penthouse}?tab=items`,
    async steps(device) {
      await device.pressButton(device.t('rooms.title'));
      await device.page.getByRole('dialog').getByText('Living room').click();
      await device.pressButton(device.t('rooms.delete'));
    },
  },
  { name: 'project-timeline', role: 'admin', route: `/projects/${penthouse}?tab=timeline` },
  {
    name: 'project-milestone-create',
    role: 'admin',
    route: `/projects/${penthouse}?tab=timeline`,
    steps: (device) => device.pressButton(device.t('milestones.add')),
  },
];
