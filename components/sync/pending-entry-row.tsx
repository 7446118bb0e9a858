import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFieldFormatter } from '@/hooks/sync/use-field-formatter';
import { useInstantFormatter } from '@/hooks/sync/use-instant-formatter';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { listEnteredFields } from '@/lib/sync/entry-fields';
import type { OutboxEntry } from '@/store/outbox/entry';
import { selectSendableEntries } from '@/store/outbox/selectors';

export function PendingEntryRow({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const formatField = useFieldFormatter();
  const formatInstant = useInstantFormatter();
  const isBlocked = useStoreSelector((state) => !selectSendableEntries(state).includes(entry));
  const activeUpload = useStoreSelector((state) => state.outbox.activeUpload);

  const { input, subject } = entry;
  const action = t(`sync.writes.${entry.endpointName}`);
  const details = input.was
    ? listEnteredFields(input).map((field) => t(`sync.fields.${field}`))
    : [input.status !== undefined && formatField('status', input)];

  return (
    <ListRow
      title={subject || action}
      subtitle={joinParts(subject && action, ...details)}
      accessory={
        <Text variant="caption" tone="muted" isTabular>
          {formatInstant(entry.queuedAt)}
        </Text>
      }
    >
      {isBlocked && (
        <Text variant="small" tone="warning">
          {t('sync.waitsForEarlierChange')}
        </Text>
      )}
      {activeUpload?.key === entry.key && (
        <ProgressBar value={activeUpload.fraction} label={t('sync.uploading', { name: subject })} />
      )}
    </ListRow>
  );
}
