import { SAMPLE_FILE_IDS } from '../sample/files';
import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';
import { waitForVideo } from './wait-for-video';

const CAMERA_ROUTE = `/camera?projectId=${SAMPLE_PROJECT_IDS.penthouse}`;

export const fileScreens: Screen[] = [
  {
    name: 'files-grid',
    role: 'admin',
    route: `/projects/${SAMPLE_PROJECT_IDS.penthouse}?tab=files`,
  },
  { name: 'files-image', role: 'admin', route: `/files/${SAMPLE_FILE_IDS.plan}` },
  { name: 'files-document', role: 'admin', route: `/files/${SAMPLE_FILE_IDS.measurements}` },
  { name: 'files-camera', role: 'admin', route: CAMERA_ROUTE, steps: waitForVideo },
  {
    name: 'files-camera-target',
    role: 'admin',
    route: CAMERA_ROUTE,
    steps: (device) => device.pressButton(new RegExp(device.t('files.target.change'))),
  },
  {
    name: 'files-camera-preview',
    role: 'admin',
    route: CAMERA_ROUTE,
    async steps(device) {
      await waitForVideo(device);
      await device.pressButton(device.t('files.takePhoto'));
      await device.page.getByAltText(device.t('files.camera.preview')).waitFor();
    },
  },
];
