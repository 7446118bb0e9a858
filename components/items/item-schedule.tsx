import type { Room } from '@traklin/domain/rooms/records';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomExportSheet } from '@/components/exports/room-export-sheet';
import { RoomFooter } from '@/components/rooms/room-footer';
import { RoomHeader } from '@/components/rooms/room-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { GroupedList } from '@/components/ui/list';
import { NoResultsState } from '@/components/ui/no-results-state';
import { SearchField } from '@/components/ui/search-field';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { matchesSearch } from '@/lib/format/search';
import { selectSchedule } from '@/store/items/selectors';

import { ItemRow } from './item-row';
import { ScheduleTotals } from './schedule-totals';

const MAX_ITEMS_WITHOUT_SEARCH = 10;

interface ItemScheduleProps {
  projectId: string;
  /** Adds the empty rooms and each room's actions, for staff. */
  isEditable?: boolean;
}

export function ItemSchedule({ projectId, isEditable }: ItemScheduleProps) {
  const { t } = useTranslation();
  const today = useToday();
  const items = useRecords('items', { projectId });
  const schedule = useStoreSelector((state) => selectSchedule(state, projectId));
  const [query, setQuery] = useState('');
  const [exportedRoom, setExportedRoom] = useState<Room | null>(null);
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery !== '';

  const groups = schedule.rooms
    .map(({ room, items: roomItems, totals }) => ({
      key: room.id,
      room,
      totals: isSearching ? [] : totals,
      items: roomItems.filter((item) =>
        matchesSearch(deferredQuery, item.name, item.vendor, item.sku, room.name),
      ),
    }))
    .filter((group) => group.items.length > 0 || (isEditable && !isSearching));

  const header = (
    <>
      {(items.length > MAX_ITEMS_WITHOUT_SEARCH || isSearching) && (
        <SearchField label={t('items.search')} value={query} onChange={setQuery} />
      )}
      {!isSearching && schedule.totals.length > 0 && (
        <ScheduleTotals totals={schedule.totals} items={items} />
      )}
    </>
  );

  const emptyState = isSearching ? (
    <NoResultsState />
  ) : (
    <EmptyState
      icon="bed-outline"
      title={t('items.empty')}
      message={t(isEditable ? 'items.emptyHint' : 'portal.noItemsHint')}
    />
  );

  return (
    <>
      <GroupedList
        groups={groups}
        getKey={(item) => item.id}
        header={items.length > 0 && header}
        renderGroupHeader={(group) => (
          <Row gap="none">
            <RoomHeader room={group.room} items={group.items} totals={group.totals} />
            {isEditable && group.items.length > 0 && (
              <>
                <IconButton
                  icon="add"
                  variant="plain"
                  label={t('rooms.addItem', { name: group.room.name })}
                  onPress={() =>
                    router.push(`/items/new?projectId=${projectId}&roomId=${group.room.id}`)
                  }
                />
                <IconButton
                  icon="share-outline"
                  variant="plain"
                  label={t('exports.exportRoom', { room: group.room.name })}
                  onPress={() => setExportedRoom(group.room)}
                />
              </>
            )}
          </Row>
        )}
        renderRow={(item) => <ItemRow item={item} today={today} />}
        renderGroupFooter={
          isEditable ? (group) => <RoomFooter room={group.room} items={group.items} /> : undefined
        }
        empty={emptyState}
      />
      {exportedRoom && (
        <RoomExportSheet room={exportedRoom} onClose={() => setExportedRoom(null)} />
      )}
    </>
  );
}
