import type { NoteLine } from '@traklin/domain/calls/notes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { OptionSheet } from '@/components/ui/option-sheet';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

interface NoteLineRowProps {
  line: NoteLine;
  /** The call's project. Without one, the user chooses where the task goes. */
  projectId: string | null;
}

export function NoteLineRow({ line, projectId }: NoteLineRowProps) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const submitWrite = useWrite();
  const task = useRecord('tasks', line.taskId);
  const projects = useRecords('projects', { status: 'active' });
  const [isChoosingProject, setIsChoosingProject] = useState(false);

  function createTask(taskProjectId: string) {
    const input = { id: line.taskId, projectId: taskProjectId, title: line.taskTitle };
    void runAction(() => submitWrite('createTask', input));
  }

  return (
    <Row style={styles.row}>
      <Text fill isUserText selectable>
        {line.text}
      </Text>
      {task ? (
        <StatusChip
          icon="checkmark"
          tone={task.done ? 'success' : 'neutral'}
          label={t(task.done ? 'calls.notes.taskDone' : 'calls.notes.taskCreated')}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('calls.notes.createTask')}
          accessibilityLabel={t('calls.notes.createNamedTask', { title: line.taskTitle })}
          disabled={isPending}
          onPress={() => (projectId ? createTask(projectId) : setIsChoosingProject(true))}
        />
      )}
      {isChoosingProject && (
        <OptionSheet
          title={t('calls.notes.chooseProject')}
          options={projects.map((project) => ({ value: project.id, label: project.name }))}
          selectedValues={[]}
          onSelect={createTask}
          onClose={() => setIsChoosingProject(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
