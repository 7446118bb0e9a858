import type { User } from '@traklin/domain/account/records';
import { parseInput } from '@traklin/domain/core/parse-input';
import { requireRecord } from '@traklin/domain/core/record-reader';
import type { Message } from '@traklin/domain/messages/records';
import { z } from 'zod';

import type { Feature } from '../feature';
import { isolateText } from '../formats';
import { invokeEndpoint, parseIdempotencyKey } from '../http/invoke-endpoint';
import { emitBanners } from '../notifications/notify-users';
import { emitToViewers } from '../sockets/emit-to-viewers';
import type { Write } from '../writes/write';
import { messageMailTexts } from './mail-texts';
import { mailUnreadMessageJob, scheduleUnreadMail } from './unread-mail';

const socketPayloadSchema = z.looseObject({});

async function emitMessageBanners(write: Write<User | null>, message: Message): Promise<void> {
  const { thread, project, sender } = await write.readAll((records) => {
    const thread = requireRecord(records, 'threads', message.threadId);
    const project = requireRecord(records, 'projects', thread.projectId);
    return { thread, project, sender: requireRecord(records, 'users', message.senderId) };
  });
  await emitBanners(write, {
    userIds: thread.memberIds.filter((userId) => userId !== sender.id),
    kind: 'messages',
    buildContent: ({ language }) => ({
      title: `${isolateText(sender.displayName)} · ${isolateText(project.name)}`,
      body: message.body || messageMailTexts[language].photo,
      path: `/threads/${thread.id}`,
    }),
  });
}

export const messagesFeature: Feature = {
  socketHandlers: {
    'message:send'(payload, context) {
      const input = parseInput(socketPayloadSchema, payload);
      const idempotencyKey = parseIdempotencyKey(input.idempotencyKey);
      return invokeEndpoint({ ...context, idempotencyKey }, 'sendMessage', input);
    },
  },

  async onSave(write, { created, updated }) {
    for (const message of created.messages ?? []) {
      await emitToViewers(write, 'messages', message, (sockets, view) =>
        sockets.emit('message:new', view),
      );
      await emitMessageBanners(write, message);
      await scheduleUnreadMail(write, message);
    }
    for (const marker of [...(created.readMarkers ?? []), ...(updated.readMarkers ?? [])]) {
      await emitToViewers(write, 'readMarkers', marker, (sockets, view) =>
        sockets.emit('message:read', view),
      );
    }
  },

  jobs: [mailUnreadMessageJob],
};
