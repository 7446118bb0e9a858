import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/backdrop';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Overlay } from '@/components/ui/overlay';
import { RowGroup } from '@/components/ui/row-group';
import { QUICK_ADD_SIZE, RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useOverlayTransition } from '@/hooks/use-overlay-transition';
import { createThemedStyles } from '@/hooks/use-theme';

import { QUICK_ADD_ENTRIES, type QuickAddEntry } from './quick-add-entries';

export function QuickAdd({ tabBarHeight }: { tabBarHeight: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openEntry, setOpenEntry] = useState<Exclude<QuickAddEntry, { href: unknown }> | null>(
    null,
  );
  const bottom = tabBarHeight + SPACING.lg;

  function handleSelect(entry: QuickAddEntry) {
    setIsMenuOpen(false);
    if ('href' in entry) router.push(entry.href);
    else setOpenEntry(entry);
  }

  return (
    <>
      <View style={[styles.anchor, styles.button, { bottom }]}>
        <IconButton
          icon="add"
          variant="primary"
          size={QUICK_ADD_SIZE}
          label={t('navigation.quickAdd.title')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <Overlay>
          <QuickAddMenu
            bottom={bottom}
            onSelect={handleSelect}
            onClose={() => setIsMenuOpen(false)}
          />
        </Overlay>
      )}
      {openEntry && <openEntry.Sheet onClose={() => setOpenEntry(null)} />}
    </>
  );
}

interface QuickAddMenuProps {
  bottom: number;
  onSelect: (entry: QuickAddEntry) => void;
  onClose: () => void;
}

function QuickAddMenu({ bottom, onSelect, onClose }: QuickAddMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useOverlayTransition(onClose);
  const menuStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
  }));

  return (
    <>
      <Backdrop progress={progress} onPress={onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={t('navigation.quickAdd.title')}
        onAccessibilityEscape={onClose}
        style={[styles.anchor, { bottom }]}
      >
        <Animated.View style={[styles.menu, menuStyle]}>
          <RowGroup>
            {QUICK_ADD_ENTRIES.map((entry) => (
              <ListRow
                key={entry.name}
                icon={entry.icon}
                title={t(`navigation.quickAdd.${entry.name}`)}
                onPress={() => onSelect(entry)}
              />
            ))}
          </RowGroup>
        </Animated.View>
        <IconButton
          icon="close"
          variant="primary"
          size={QUICK_ADD_SIZE}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  anchor: { position: 'absolute', end: SCREEN_PADDING, alignItems: 'flex-end', gap: SPACING.md },
  button: { borderRadius: RADIUS.pill, boxShadow: shadows.floating },
  menu: { width: 208 },
}));
