import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Card } from './card';
import { Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';

interface StatTileProps {
  label: string;
  /** A count is set large; a string, such as an amount, is set smaller so that it fits. */
  value: number | string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** One figure with its label. Tiles in a Row share its width and height. */
export function StatTile({ label, value, icon, tone, onPress }: StatTileProps) {
  return (
    <Card padding="md" gap="none" onPress={onPress} style={styles.tile}>
      <Row justify="space-between">
        <Text variant={typeof value === 'number' ? 'title' : 'heading'} tone={tone} isTabular>
          {value}
        </Text>
        {icon && <Icon name={icon} size={20} tone={tone ?? 'muted'} />}
      </Row>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignSelf: 'stretch' } });
