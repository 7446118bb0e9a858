import { MAX_QUESTION_LENGTH } from '@traklin/domain/assistant/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { getFieldErrorMessage } from '@/lib/i18n/error-messages';

interface QuestionComposerProps {
  /** Resolves to whether the question was answered. */
  onAsk: (question: string) => Promise<boolean>;
  disabled: boolean;
}

export function QuestionComposer({ onAsk, disabled }: QuestionComposerProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== '' && !isTooLong && !disabled;
  useLeaveGuard(question !== '');

  async function sendDraft() {
    if (!canSend) return;
    setDraft('');
    if (!(await onAsk(question))) setDraft((newText) => draft + newText);
  }

  return (
    <>
      {isTooLong && (
        <Notice
          tone="danger"
          message={getFieldErrorMessage(t, `too_long:${MAX_QUESTION_LENGTH}`)}
        />
      )}
      <Row gap="sm">
        <Column fill>
          <Input
            aria-label={t('assistant.questionLabel')}
            placeholder={t('assistant.questionLabel')}
            enterKeyHint="send"
            value={draft}
            hasError={isTooLong}
            onChangeText={setDraft}
            onSubmitEditing={() => void sendDraft()}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('common.send')}
          disabled={!canSend}
          onPress={() => void sendDraft()}
        />
      </Row>
    </>
  );
}
