import { getThreadId } from '@traklin/domain/messages/threads';

import { renderPicture, type SamplePicture } from './pictures/render-picture';
import { SAMPLE_PROJECT_IDS } from './project-ids';
import type { SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

interface Conversation {
  projectId: string;
  kind: 'team' | 'client';
  messages: [sender: keyof SampleContext['users'], body: string, picture?: SamplePicture][];
}

const CONVERSATIONS: Conversation[] = [
  {
    projectId: SAMPLE_PROJECT_IDS.gardenHouse,
    kind: 'client',
    messages: [
      ['admin', 'בוקר טוב יעל, דוגמת הפרקט הגיעה. מה דעתך על הגוון?', ['parquet', '#B98B5A']],
      ['hebrewClient', 'מקסים! הוא יתאים גם לחדר השינה?'],
      ['admin', 'בהחלט. נמשיך אותו ברצף, בלי ספים בין החדרים.'],
      ['hebrewClient', 'מעולה. אפשר לקפוץ לאתר ביום חמישי?'],
    ],
  },
  {
    projectId: SAMPLE_PROJECT_IDS.penthouse,
    kind: 'team',
    messages: [
      ['admin', 'Has anyone measured the service lift? The sofa is 240 cm.'],
      ['secondMember', 'It is 210 × 110, so the sofa goes up by crane.'],
      ['member', 'I’ll book the crane for the same morning as the dining table.'],
    ],
  },
  {
    projectId: SAMPLE_PROJECT_IDS.penthouse,
    kind: 'client',
    messages: [
      ['client', 'We loved the living room plan. Could the kitchen be a little greener?'],
      ['admin', 'Here is the zellige sample in this morning’s light.', ['tiles', '#6F8F7C']],
      ['client', 'That’s the one. How long do they take to arrive?'],
      ['member', 'About six weeks, so they’ll be here before the worktop.'],
    ],
  },
];

export async function seedMessages({ users }: SampleContext): Promise<void> {
  for (const { projectId, kind, messages } of CONVERSATIONS) {
    const threadId = getThreadId(projectId, kind);
    for (const [senderRole, body, picture] of messages) {
      const sender = users[senderRole];
      const id = getSampleId('message', body);
      await sender.callEndpoint('markThreadRead', { id: threadId });
      await sender.callEndpoint('sendMessage', { id, threadId, body });
      if (!picture) continue;
      const file = { id: getSampleId('file', id), projectId, messageId: id, name: 'Sample.jpg' };
      await sender.uploadFile(file, await renderPicture(picture));
    }
  }
}
