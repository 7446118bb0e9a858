import { once } from 'node:events';

import { screens } from '../../../dev/screens/catalog';
import { runWithSampleServer } from '../../../dev/server/sample-server';

await runWithSampleServer(async (apiUrl) => {
  process.send({ apiUrl, screens });
  await once(process, 'disconnect');
});
