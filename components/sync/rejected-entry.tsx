import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFieldFormatter } from '@/hooks/sync/use-field-formatter';
import { useInstantFormatter } from '@/hooks/sync/use-instant-formatter';
import { useAppClient } from '@/hooks/use-app-client';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { getErrorMessage } from '@/lib/i18n/error-messages';
import { listEditableFields, listEnteredFields } from '@/lib/sync/entry-fields';
import { listConflictingFields, selectServerRecord } from '@/store/outbox/conflict';
import type { OutboxEntry } from '@/store/outbox/entry';

import { ConflictResolver } from './conflict-resolver';

interface RejectedEntryProps {
  entry: OutboxEntry;
  onEdit: () => void;
}

/** A write that the server refused: what was typed, the reason, and the ways to resolve it. */
export function RejectedEntry({ entry, onEdit }: RejectedEntryProps) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const formatInstant = useInstantFormatter();
  const serverRecord = useStoreSelector((state) => selectServerRecord(state, entry));
  const action = t(`sync.writes.${entry.endpointName}`);

  return (
    <Column padding="lg">
      <Column gap="none">
        <Text variant="subheading" numberOfLines={2}>
          {entry.subject || action}
        </Text>
        <Text variant="caption" tone="muted">
          {joinParts(entry.subject && action, formatInstant(entry.queuedAt))}
        </Text>
      </Column>
      {serverRecord && listConflictingFields(entry, serverRecord).length > 0 ? (
        <ConflictResolver entry={entry} serverRecord={serverRecord} />
      ) : (
        <>
          <Notice tone="warning" message={getErrorMessage(t, entry.rejection)} />
          <EnteredValues entry={entry} values={{ ...serverRecord, ...entry.input }} />
          <RejectionActions entry={entry} onEdit={onEdit} />
        </>
      )}
    </Column>
  );
}

function EnteredValues({ entry, values }: { entry: OutboxEntry; values: OutboxEntry['input'] }) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const fields = listEnteredFields(entry.input);
  if (fields.length === 0) return null;

  return (
    <Column gap="xs">
      {fields.map((field) => (
        <Row key={field} accessible gap="lg" align="flex-start" justify="space-between">
          <Text tone="muted">{t(`sync.fields.${field}`)}</Text>
          <Text selectable>{formatField(field, values)}</Text>
        </Row>
      ))}
    </Column>
  );
}

function RejectionActions({ entry, onEdit }: RejectedEntryProps) {
  const { t } = useTranslation();
  const { retryEntry, discardEntry } = useAppClient();
  const { runAction, runConfirmedAction } = useConfirmedAction();

  async function handleDiscard() {
    await runConfirmedAction(
      {
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('sync.discard'),
        isDestructive: true,
      },
      () => discardEntry(entry.key),
    );
  }

  return (
    <Row align="stretch">
      <Button fill isCompact variant="danger" label={t('sync.discard')} onPress={handleDiscard} />
      {listEditableFields(entry.input).length > 0 && (
        <Button fill isCompact variant="neutral" label={t('sync.edit')} onPress={onEdit} />
      )}
      <Button
        fill
        isCompact
        variant="secondary"
        label={t('sync.retry')}
        onPress={() => runAction(() => retryEntry(entry.key))}
      />
    </Row>
  );
}
