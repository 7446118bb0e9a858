import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { THEMES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { ThemeContext } from '@/hooks/use-theme';
import type { LocalMedia } from '@/lib/call-room/local-media';

import { InputControls } from './input-controls';
import { OwnTile } from './own-tile';

export function LobbyPreview({ localMedia }: { localMedia: LocalMedia }) {
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.preview}>
        <OwnTile localMedia={localMedia} />
        <Row justify="center" align="flex-start" padding="sm">
          <InputControls localMedia={localMedia} />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 290,
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: THEMES.dark.colors.border,
    backgroundColor: THEMES.dark.colors.background,
  },
});
