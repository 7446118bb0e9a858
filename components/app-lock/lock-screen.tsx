import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { HeaderlessPage } from '@/components/ui/headerless-page';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/use-back-button';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  // The back button would otherwise navigate the hidden screens.
  useBackButton(true, () => BackHandler.exitApp());

  return (
    <View style={StyleSheet.absoluteFill}>
      <HeaderlessPage>
        <Column fill align="center" justify="center" gap="sm">
          <Mark size={112} />
          <Text role="heading" variant="heading" align="center">
            {t('appLock.lockedTitle')}
          </Text>
          <Text tone="muted" align="center">
            {t('appLock.lockedMessage')}
          </Text>
        </Column>
        <Button label={t('appLock.unlock')} icon="lock-open-outline" onPress={onUnlock} />
      </HeaderlessPage>
    </View>
  );
}
