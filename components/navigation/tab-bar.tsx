import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { isStaff } from '@traklin/domain/core/roles';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { TimerBar } from '@/components/time/timer-bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, READABLE_WIDTH, SPACING } from '@/constants/layout';
import { useCurrentUser } from '@/hooks/use-account';
import { createThemedStyles } from '@/hooks/use-theme';

import { listTabs, type Tab } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

export function TabBar({ state, navigation, insets, onHeightChange }: TabBarProps) {
  const styles = useStyles();
  const user = useCurrentUser();
  const reportHeightToNavigator = use(BottomTabBarHeightCallbackContext);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    reportHeightToNavigator?.(nativeEvent.layout.height);
    onHeightChange(nativeEvent.layout.height);
  }

  return (
    <View onLayout={handleLayout}>
      {isStaff(user) && <TimerBar />}
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {listTabs(user.role).map((tab) => (
            <TabButton
              key={tab.routeName}
              tab={tab}
              isActive={state.routes[state.index]?.name === tab.routeName}
              onPress={() => navigation.navigate(tab.routeName)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isActive,
  onPress,
}: {
  tab: Tab;
  isActive: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isActive ? 'accent' : 'muted';

  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={isActive ? tab.activeIcon : tab.icon} tone={tone} />
      </View>
      <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`navigation.tabs.${tab.labelKey}`)}
      </Text>
      <View style={styles.badge}>{tab.Badge && <tab.Badge />}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tabs: { ...READABLE_WIDTH, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  activePill: { backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: SPACING.xs, start: '58%' },
}));
