import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { VersionComparison } from '@/components/ui/version-comparison';
import { useFieldFormatter } from '@/hooks/sync/use-field-formatter';
import { useAction } from '@/hooks/use-action';
import { useAppClient } from '@/hooks/use-app-client';
import { listEnteredFields } from '@/lib/sync/entry-fields';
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
        <VersionComparison
          key={field}
          label={t(`sync.fields.${field}`)}
          theirs={formatField(field, serverRecord)}
          mine={formatField(field, editedRecord)}
        />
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
