import { isItemLate, type OrderStage } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { FilterChips } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/list';
import type { Option } from '@/components/ui/option';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { matchesSearch } from '@/lib/format/search';
import {
  selectLateOrderCount,
  selectOrdersByStage,
  sortGroupItems,
} from '@/store/tracker/selectors';

import { OrderRow } from './order-row';

type OrderFilter = OrderStage | 'approved' | 'late' | 'all';

export function OrderList() {
  const { t } = useTranslation();
  const today = useToday();
  const stageGroups = useStoreSelector(selectOrdersByStage, shallowEqual);
  const lateCount = useStoreSelector((state) => selectLateOrderCount(state, today));
  const itemsToOrder = useRecords('items', { status: 'approved' });
  const projects = useRecords('projects');
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const projectNamesById = new Map(projects.map((project) => [project.id, project.name]));
  const showsFilters = filter !== 'all' || stageGroups.some((group) => group.items.length > 0);

  function isListed(item: Item) {
    const isInFilter =
      filter === 'late' ? isItemLate(item, today) : filter === 'all' || filter === item.status;
    return (
      isInFilter &&
      matchesSearch(
        deferredQuery,
        item.name,
        item.vendor,
        item.trackingNumber,
        projectNamesById.get(item.projectId),
      )
    );
  }

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  const sourceGroups = filter === 'approved' ? [{ key: filter, items: itemsToOrder }] : stageGroups;
  const isFiltered = filter !== 'all' || deferredQuery !== '';
  const groups = sourceGroups
    .map((group) => (isFiltered ? { ...group, items: group.items.filter(isListed) } : group))
    .filter((group) => group.items.length > 0);

  const filterOptions: Option<OrderFilter>[] = [
    { value: 'all', label: t('tracker.allOrders') },
    { value: 'approved', label: t('tracker.toOrder'), count: itemsToOrder.length },
    { value: 'late', label: t('tracker.late'), count: lateCount },
    ...stageGroups.map(({ key, items }) => ({
      value: key,
      label: t(`items.statuses.${key}`),
      count: items.length,
    })),
  ];

  const header = (
    <>
      <SearchField label={t('tracker.search')} value={query} onChange={setQuery} />
      <FilterChips
        label={t('tracker.filter')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  const firstOrderAction =
    itemsToOrder.length > 0
      ? {
          label: t('tracker.showToOrder', { count: itemsToOrder.length }),
          onPress: () => setFilter('approved'),
        }
      : { label: t('tracker.openProjects'), onPress: () => router.navigate('/') };

  const emptyState = showsFilters ? (
    <EmptyState
      icon="search-outline"
      title={t('tracker.noMatches')}
      action={{ label: t('tracker.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t('tracker.empty')}
      message={t('tracker.emptyHint')}
      action={firstOrderAction}
    />
  );

  return (
    <GroupedList
      groups={groups}
      sortItems={sortGroupItems}
      getKey={(item) => item.id}
      header={showsFilters && header}
      renderGroupHeader={(group) => (
        <SectionHeader title={t(`items.statuses.${group.key}`)} count={group.items.length} />
      )}
      renderRow={(item) => <OrderRow item={item} today={today} />}
      empty={emptyState}
    />
  );
}
