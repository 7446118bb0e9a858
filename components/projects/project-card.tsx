import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { FileImage } from '@/components/files/file-image';
import { SyncMark } from '@/components/sync/sync-mark';
import { Card } from '@/components/ui/card';
import { ColorRail } from '@/components/ui/color-rail';
import { Column, Row } from '@/components/ui/flex';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { getRecordColor } from '@/lib/format/record-color';
import { selectProjectSummary } from '@/store/projects/summaries';

import { ProgressLine } from './progress-summary';
import { ProjectStatusChip } from './project-status-chip';

const PICTURE_HEIGHT = 88;
/** Fewer pictures would each be cropped to a wide band. */
const MIN_PICTURE_COUNT = 3;

export function ProjectCard({ project, today }: { project: Project; today: string }) {
  const { t } = useTranslation();
  const summary = useStoreSelector(
    (state) => selectProjectSummary(state, project, today),
    shallowEqual,
  );
  const { progress, overdueCount = 0, awaitingCount = 0, previewFileIds = [] } = summary ?? {};
  const color = getRecordColor(project.id);

  return (
    <Card padding="none" gap="none" onPress={() => router.push(`/projects/${project.id}`)}>
      {previewFileIds.length >= MIN_PICTURE_COUNT && (
        <View style={styles.pictures}>
          {previewFileIds.map((fileId, pictureIndex) => (
            <FileImage
              key={pictureIndex}
              fileId={fileId}
              variant="thumbnail"
              style={styles.picture}
            />
          ))}
        </View>
      )}
      <Column padding="lg" gap="sm">
        <ColorRail color={color} />
        <Row align="flex-start">
          <Column fill gap="none">
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            {project.clientName !== '' && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {project.clientName}
              </Text>
            )}
            <SyncMark recordId={project.id} />
          </Column>
          {project.status !== 'active' && <ProjectStatusChip status={project.status} />}
        </Row>
        {progress ? (
          <ProgressLine progress={progress} color={color} />
        ) : (
          <Text variant="label" tone="muted">
            {t('common.loading')}
          </Text>
        )}
        {overdueCount + awaitingCount > 0 && (
          <Row wrap>
            {overdueCount > 0 && (
              <StatusChip
                tone="danger"
                label={t('projects.overdueCount', { count: overdueCount })}
              />
            )}
            {awaitingCount > 0 && (
              <StatusChip
                tone="warning"
                label={t('projects.awaitingCount', { count: awaitingCount })}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: 2 },
  picture: { flex: 1, height: PICTURE_HEIGHT },
});
