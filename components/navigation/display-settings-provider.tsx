import { DefaultTheme, LocaleDirContext, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager, useColorScheme, View } from 'react-native';

import { THEMES } from '@/constants/colors';
import { useDevice } from '@/hooks/use-device';
import { LanguageContext } from '@/hooks/use-language';
import { ThemeContext } from '@/hooks/use-theme';
import { I18N_INSTANCES } from '@/lib/i18n/instances';
import { LANGUAGES, resolveLanguage, resolveLocale } from '@/lib/i18n/languages';
import type { Preferences } from '@/store/preferences/slice';

interface DisplaySettingsProviderProps {
  preferences: Pick<Preferences, 'language' | 'appearance'>;
  children: ReactNode;
}

/** Applies the language, layout direction and colour scheme. A change needs no restart. */
export function DisplaySettingsProvider({ preferences, children }: DisplaySettingsProviderProps) {
  const { system } = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Android keeps the app running when the system language changes.
  const languageTags = useSyncExternalStore(system.onAppStateChange, () =>
    system.getLanguageTags().join(),
  ).split(',');

  const theme = THEMES[preferences.appearance === 'system' ? systemScheme : preferences.appearance];
  const isDark = theme.scheme === 'dark';
  const { background } = theme.colors;
  const language = resolveLanguage(preferences.language, languageTags);
  const locale = resolveLocale(language, languageTags);
  const { direction } = LANGUAGES[language];

  useEffect(() => {
    // The `direction` style mirrors the app at once; these mirror native views from the next launch.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [direction]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider
        value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      >
        <LanguageContext value={{ language, locale }}>
          <I18nextProvider i18n={I18N_INSTANCES[language]}>
            <LocaleDirContext value={direction}>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <View
                dir={direction}
                lang={language}
                style={{ flex: 1, direction, backgroundColor: background }}
              >
                {children}
              </View>
            </LocaleDirContext>
          </I18nextProvider>
        </LanguageContext>
      </ThemeProvider>
    </ThemeContext>
  );
}
