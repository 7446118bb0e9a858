import type { AssistantTurn } from '@traklin/domain/assistant/records';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

interface QuestionRequest {
  question: string;
  earlierTurns: readonly AssistantTurn[];
}

export function useAssistant() {
  const turns = useRecords('assistantTurns');
  const submitWrite = useWrite();
  const { runAction, isPending } = useAction();
  const [request, setRequest] = useState<QuestionRequest | null>(null);
  const [latestAnswer, setLatestAnswer] = useState<string>();
  useAnnouncement(latestAnswer);

  async function askQuestion(question: string): Promise<boolean> {
    Keyboard.dismiss();
    setLatestAnswer(undefined);
    setRequest({ question, earlierTurns: turns });
    const isAnswered = await runAction(async () => {
      const { answer } = await submitWrite('askAssistant', { question });
      setLatestAnswer(answer);
    });
    setRequest(null);
    return isAnswered;
  }

  // A pull can deliver the new turn before the request resolves.
  const pendingQuestion = request?.earlierTurns === turns ? request.question : null;
  return { turns, pendingQuestion, isPending, askQuestion };
}
