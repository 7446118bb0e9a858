import { listNoteLines } from '@traklin/domain/calls/notes';
import type { Call } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import { NoteLineRow } from './note-line-row';
import { NotesSheet } from './notes-sheet';

export function NotesSection({ call }: { call: Call }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const lines = listNoteLines(call);
  const openEditor = () => setIsEditing(true);

  return (
    <Section
      title={t('calls.notes.title')}
      action={lines.length > 0 ? { label: t('common.edit'), onPress: openEditor } : undefined}
    >
      <RowGroup>
        {lines.map((line) => (
          <NoteLineRow key={line.taskId} line={line} projectId={call.projectId} />
        ))}
        {lines.length === 0 && (
          <ListRow icon="create-outline" title={t('calls.notes.add')} onPress={openEditor} />
        )}
      </RowGroup>
      <Row gap="xs">
        <Icon name="lock-closed-outline" size={14} tone="muted" />
        <Text variant="caption" tone="muted">
          {t('calls.notes.privacy')}
        </Text>
      </Row>
      {isEditing && <NotesSheet call={call} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
