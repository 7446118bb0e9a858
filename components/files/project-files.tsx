import { FlashList } from '@shopify/flash-list';
import { compareStrings } from '@traklin/domain/core/compare';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { usePageBottomPadding } from '@/hooks/use-page-layout';
import { useRecords } from '@/hooks/use-records';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { FILE_TILE_PADDING, FileTile } from './file-tile';

const COLUMN_COUNT = 3;

export function ProjectFiles({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const paddingBottom = usePageBottomPadding();
  const refreshControl = useRefreshControl();
  const files = useRecords('files', { projectId });
  const newestFirst = [...files].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  );

  return (
    <FlashList
      data={newestFirst}
      numColumns={COLUMN_COUNT}
      keyExtractor={(file) => file.id}
      renderItem={({ item }) => <FileTile file={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="images-outline"
          title={t('files.emptyTitle')}
          message={t('files.emptyMessage')}
        />
      }
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING - FILE_TILE_PADDING,
        paddingTop: SPACING.sm,
        paddingBottom,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}
