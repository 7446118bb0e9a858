import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SignInForm } from '@/components/account/sign-in-form';
import { WelcomeIllustration } from '@/components/account/welcome-illustration';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/flex';
import { HeaderlessPage } from '@/components/ui/headerless-page';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { usePreferences } from '@/hooks/use-preferences';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { updatePreferences } = usePreferences();
  const otherLanguage = useLanguage().language === 'en' ? 'he' : 'en';

  return (
    <HeaderlessPage>
      <Row justify="flex-end">
        <Chip
          icon="globe-outline"
          label={t(`common.languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
      </Row>
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <WelcomeIllustration />
        <Column gap="none">
          <Text role="heading" variant="wordmark" align="center">
            {t('common.appName')}
          </Text>
          <Text tone="muted" align="center">
            {t('account.signIn.tagline')}
          </Text>
        </Column>
        <SignInForm key={email} initialEmail={email} />
      </Column>
      <Text variant="caption" tone="muted" align="center">
        {t('account.signIn.noAccount')}
      </Text>
    </HeaderlessPage>
  );
}
