import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/hero-card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { ScrollArea } from '@/components/ui/scroll-area';
import { Text } from '@/components/ui/text';
import { useAssistant } from '@/hooks/assistant/use-assistant';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useIsOnline } from '@/hooks/use-sync';
import { useWrite } from '@/hooks/use-write';

import { QuestionComposer } from './question-composer';
import { SuggestionChips, SuggestionList } from './suggested-questions';
import { TurnList } from './turn-list';

function ClearHistoryButton() {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { runConfirmedAction } = useConfirmedAction();

  function clearHistory() {
    const title = t('assistant.clearHistoryQuestion');
    void runConfirmedAction({ title, confirmLabel: t('common.clear'), isDestructive: true }, () =>
      submitWrite('clearAssistantHistory', {}),
    );
  }

  return (
    <IconButton icon="trash-outline" label={t('assistant.clearHistory')} onPress={clearHistory} />
  );
}

export function AssistantPage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { turns, pendingQuestion, isPending, askQuestion } = useAssistant();
  const hasConversation = turns.length > 0 || pendingQuestion !== null;
  const askSuggestion = (question: string) => void askQuestion(question);

  return (
    <Page
      title={t('assistant.title')}
      body="fixed"
      actions={turns.length > 0 && <ClearHistoryButton />}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('assistant.offline')} />
          )}
          {isOnline && hasConversation && (
            <SuggestionChips disabled={isPending} onSelect={askSuggestion} />
          )}
          <QuestionComposer disabled={isPending} onAsk={askQuestion} />
        </>
      }
    >
      {hasConversation ? (
        <TurnList turns={turns} pendingQuestion={pendingQuestion} />
      ) : (
        <ScrollArea>
          <HeroCard>
            <Text variant="heading">{t('assistant.introTitle')}</Text>
            <Text>{t('assistant.introMessage')}</Text>
          </HeroCard>
          <SuggestionList onSelect={askSuggestion} />
        </ScrollArea>
      )}
    </Page>
  );
}
