import { isClash } from '@traklin/domain/calls/conflicts';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ClashPrompt } from '@/hooks/calls/use-clash-resolution';
import { useFormat } from '@/hooks/use-format';

import { ConflictNotices } from './conflict-notices';

export function ClashSheet({ startsAt, report, onChoose }: ClashPrompt) {
  const { t } = useTranslation();
  const { formatDateTime, formatInstantDate, formatTime } = useFormat();

  return (
    <Sheet
      title={t('calls.conflicts.clashTitle')}
      subtitle={formatDateTime(startsAt)}
      onClose={() => onChoose(null)}
      footer={
        <Button
          variant="neutral"
          label={t('calls.conflicts.bookAnyway')}
          onPress={() => onChoose({ startsAt, allowClash: true })}
        />
      }
    >
      <ConflictNotices conflicts={report.conflicts.filter(isClash)} startsAt={startsAt} />
      {report.nearestSlots.length > 0 && (
        <Section title={t('calls.conflicts.nearest')}>
          <RowGroup>
            {report.nearestSlots.map((slot) => (
              <ListRow
                key={slot}
                title={formatTime(slot)}
                subtitle={formatInstantDate(slot, 'full')}
                accessory={
                  <Text variant="label" tone="accent">
                    {t('calls.form.submit')}
                  </Text>
                }
                onPress={() => onChoose({ startsAt: slot })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
