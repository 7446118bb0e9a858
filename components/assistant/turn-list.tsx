import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { AssistantTurn } from '@traklin/domain/assistant/records';
import { compareStrings } from '@traklin/domain/core/compare';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useFormat } from '@/hooks/use-format';

import { AnswerCard } from './answer-card';
import { QuestionBubble } from './question-bubble';

type TurnRow = AssistantTurn | { id: 'pending'; question: string };

interface TurnListProps {
  turns: readonly AssistantTurn[];
  pendingQuestion: string | null;
}

export function TurnList({ turns, pendingQuestion }: TurnListProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const listRef = useRef<FlashListRef<TurnRow>>(null);
  const rows: TurnRow[] = [...turns].sort((first, second) => compareStrings(first.at, second.at));
  if (pendingQuestion !== null) rows.push({ id: 'pending', question: pendingQuestion });
  const lastIndex = rows.length - 1;
  const lastRowId = rows[lastIndex]?.id;

  // An answer can be taller than the screen, so the list moves to its start instead of its end.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
  }, [lastIndex, lastRowId]);

  return (
    <FlashList
      ref={listRef}
      role="log"
      aria-label={t('assistant.title')}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <QuestionBubble
            question={row.question}
            caption={'answer' in row ? formatDateTime(row.at) : t('assistant.answering')}
          />
          {'answer' in row && <AnswerCard answer={row.answer} sources={row.sources} />}
        </View>
      )}
      initialScrollIndex={lastIndex}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
});
