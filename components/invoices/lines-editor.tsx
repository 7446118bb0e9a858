import type { InvoiceDraft } from '@traklin/domain/invoices/billable-items';
import type { InvoiceLine } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import { BillableItemsSheet } from './billable-items-sheet';
import { InvoiceLines } from './invoice-lines';
import { LineSheet } from './line-sheet';

interface LinesEditorProps {
  draft: InvoiceDraft & { taxRateBps: number | null };
  error?: string;
  onChange: (lines: InvoiceLine[]) => void;
}

export function LinesEditor({ draft, error, onChange }: LinesEditorProps) {
  const { t } = useTranslation();
  const { lines } = draft;
  // A new line is edited at the index `lines.length`.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isAddingItems, setIsAddingItems] = useState(false);

  function replaceLine(index: number, replacements: InvoiceLine[]) {
    onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
  }

  return (
    <Section title={t('invoices.detail.lines')}>
      {lines.length > 0 ? (
        <InvoiceLines invoice={draft} onEditLine={setEditedIndex} />
      ) : (
        <Text tone="muted">{t('invoices.editor.noLines')}</Text>
      )}
      {error && <Notice tone="danger" message={error} />}
      <Row align="stretch">
        <Button
          fill
          isCompact
          variant="secondary"
          icon="add"
          label={t('invoices.editor.addLine')}
          onPress={() => setEditedIndex(lines.length)}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon="bed-outline"
          label={t('invoices.items.add')}
          disabled={draft.projectId === ''}
          onPress={() => setIsAddingItems(true)}
        />
      </Row>
      {editedIndex !== null && (
        <LineSheet
          line={lines[editedIndex]}
          currency={draft.currency}
          onSave={(line) => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {isAddingItems && (
        <BillableItemsSheet
          draft={draft}
          onAdd={(addedLines) => onChange([...lines, ...addedLines])}
          onClose={() => setIsAddingItems(false)}
        />
      )}
    </Section>
  );
}
