import type { AssistantAnswer, AssistantSource } from '@traklin/domain/assistant/records';
import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';

function SourceRow({ source }: { source: AssistantSource }) {
  return (
    <ListRow title={source.title} hasChevron onPress={() => router.navigate(source.path as Href)}>
      {source.detail ? (
        <Text isUserText variant="caption" tone="muted">
          {source.detail}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Shows each line that has a source as a link, and the remaining sources at the end. */
export function AnswerCard({ answer, sources }: AssistantAnswer) {
  const findSource = (lineIndex: number) =>
    sources.find((source) => source.lineIndex === lineIndex);

  function renderLine(line: string, lineIndex: number) {
    const source = findSource(lineIndex);
    if (source) return <SourceRow key={lineIndex} source={source} />;
    const isHeading = findSource(lineIndex + 1) !== undefined;
    return (
      <Text
        key={lineIndex}
        isUserText
        selectable
        variant={isHeading ? 'bodyStrong' : 'body'}
        tone={isHeading ? 'accent' : 'text'}
        style={styles.line}
      >
        {line}
      </Text>
    );
  }

  return (
    <RowGroup>
      {answer.split('\n').map(renderLine)}
      {sources
        .filter((source) => source.lineIndex === undefined)
        .map((source) => (
          <SourceRow key={source.path} source={source} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
