import { useTranslation } from 'react-i18next';

import { RADIUS } from '@/constants/layout';
import type { Comparison } from '@/hooks/use-confirm';
import { useTheme } from '@/hooks/use-theme';

import { Column, Row } from './flex';
import { Text } from './text';

const MAX_SIDE_BY_SIDE_LENGTH = 12;

/** The user's value of one field next to someone else's. Long values are stacked. */
export function VersionComparison({ label, ...values }: Comparison) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSideBySide =
    Math.max(values.theirs.length, values.mine.length) <= MAX_SIDE_BY_SIDE_LENGTH;
  const Container = isSideBySide ? Row : Column;

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Container gap="sm" align="stretch">
        {(['theirs', 'mine'] as const).map((version) => (
          <Column
            key={version}
            accessible
            fill={isSideBySide}
            gap="none"
            padding="md"
            style={{
              backgroundColor: version === 'mine' ? colors.accentTint : colors.background,
              borderRadius: RADIUS.control,
            }}
          >
            <Text variant="small" tone={version === 'mine' ? 'accent' : 'muted'}>
              {t(`sync.conflict.${version}`)}
            </Text>
            <Text variant="bodyStrong" selectable>
              {values[version]}
            </Text>
          </Column>
        ))}
      </Container>
    </Column>
  );
}
