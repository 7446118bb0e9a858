import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSaveLaunchFigures } from '@/hooks/projects/use-save-launch-figures';
import { useStudio } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectStudioCounts } from '@/store/projects/summaries';

const FILTERS = ['overdue', 'late', 'awaiting'] as const;

export function StudioSummary({ today }: { today: string }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const studio = useStudio();
  const counts = useStoreSelector((state) => selectStudioCounts(state, today), shallowEqual);
  useSaveLaunchFigures(today);

  return (
    <HeroCard>
      <Column gap="none">
        <Text variant="label" tone="accent" numberOfLines={1}>
          {studio.name}
        </Text>
        <Text variant="heading">{formatDate(today, 'full')}</Text>
      </Column>
      <Row gap="md" align="flex-start" justify="space-between">
        {FILTERS.map((filter) => (
          <Touchable
            key={filter}
            style={styles.figure}
            onPress={() => router.push(`/work-list?filter=${filter}`)}
          >
            <Text variant="title" tone="accent" isTabular>
              {counts ? formatNumber(counts[filter]) : '…'}
            </Text>
            <Text variant="small" tone="muted">
              {t(`projects.workLists.${filter}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
