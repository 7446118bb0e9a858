import { randomUUID } from 'node:crypto';

import type { AssistantAnswer } from '@traklin/domain/assistant/records';

import type { CallerContext, Feature } from '../feature';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { runWrite } from '../writes/run-write';
import { answerQuestion } from './answer-question';
import { deleteHistory, listExcessTurnIds, listUserIdsLosingAccess } from './history';

const QUESTION_RATE_LIMIT = { name: 'assistant_questions', maxCount: 300, windowSeconds: 600 };

async function askAssistant(
  { question }: { question: string },
  context: CallerContext,
): Promise<AssistantAnswer> {
  await consumeRateLimit(context.services, QUESTION_RATE_LIMIT, context.actor.id);
  const newAnswer = await answerQuestion(context, question, new Date().toISOString());

  const reply = await runWrite(context, async (write) => {
    const turn = {
      id: randomUUID(),
      userId: write.actor.id,
      question,
      ...newAnswer,
      at: write.now,
    };
    await write.save({
      created: { assistantTurns: [turn] },
      removed: { assistantTurns: await listExcessTurnIds(write) },
    });
  });
  // For a repeated idempotency key, the reply holds the turn that the first request stored.
  const { answer, sources } = reply.records.assistantTurns?.[0] ?? newAnswer;
  return { answer, sources };
}

export const assistantFeature: Feature = {
  handlers: {
    askAssistant,
    clearAssistantHistory: (_input, context) =>
      runWrite(context, (write) => deleteHistory(write, [write.actor.id])),
  },
  onSave: (write, changes) => deleteHistory(write, listUserIdsLosingAccess(changes)),
};
