import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { listEnteredFields } from '@/hooks/sync/entry-fields';
import { useFieldFormatter } from '@/hooks/sync/use-field-formatter';
import { useAction } from '@/hooks/use-action';
import { useAppClient } from '@/hooks/use-app-client';
import { useTheme } from '@/hooks/use-theme';
import { buildOverwritingInput } from '@/store/outbox/conflict';
import type { OutboxEntry } from '@/store/outbox/entry';

interface ConflictResolverProps {
  entry: OutboxEntry;
  serverRecord: Record<string, unknown>;
}

/** Shows both values of every edited field, because either choice applies to the whole edit. */
export function ConflictResolver({ entry, serverRecord }: ConflictResolverProps) {
  const { t } = useTranslation();
  const { editEntry, discardEntry } = useAppClient();
  const { runAction, isPending } = useAction();
  const formatField = useFieldFormatter();
  const editedRecord = { ...serverRecord, ...entry.input };

  return (
    <>
      <Text>{t('sync.conflict.explanation')}</Text>
      {listEnteredFields(entry.input).map((field) => (
        <Column key={field} gap="xs">
          <Text variant="label">{t(`sync.fields.${field}`)}</Text>
          <Row align="stretch">
            <ConflictValue author="theirs" value={formatField(field, serverRecord)} />
            <ConflictValue author="mine" value={formatField(field, editedRecord)} />
          </Row>
        </Column>
      ))}
      <Row align="stretch">
        <Button
          fill
          isCompact
          variant="neutral"
          label={t('sync.conflict.keepTheirs')}
          disabled={isPending}
          onPress={() => runAction(() => discardEntry(entry.key))}
        />
        <Button
          fill
          isCompact
          label={t('sync.conflict.keepMine')}
          disabled={isPending}
          onPress={() =>
            runAction(() => editEntry(entry.key, buildOverwritingInput(entry, serverRecord)))
          }
        />
      </Row>
    </>
  );
}

function ConflictValue({ author, value }: { author: 'mine' | 'theirs'; value: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMine = author === 'mine';
  const backgroundColor = isMine ? colors.accentTint : colors.background;
  return (
    <Column
      accessible
      fill
      gap="none"
      padding="md"
      style={{ backgroundColor, borderRadius: RADIUS.control }}
    >
      <Text variant="small" tone={isMine ? 'accent' : 'muted'}>
        {t(`sync.conflict.${author}`)}
      </Text>
      <Text variant="bodyStrong" selectable>
        {value}
      </Text>
    </Column>
  );
}
