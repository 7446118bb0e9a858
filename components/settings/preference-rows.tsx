import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CallReminderRow } from '@/components/calls/availability/call-reminder-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SelectRow } from '@/components/ui/select-row';
import { useAction } from '@/hooks/use-action';
import { usePreferences } from '@/hooks/use-preferences';
import { useWrite } from '@/hooks/use-write';
import type { Preferences } from '@/store/preferences/slice';

export function PreferenceRows() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { runAction } = useAction();
  const submitWrite = useWrite();

  function changeLanguage(language: Preferences['language']) {
    updatePreferences({ language });
    // The server writes mail in the account's language.
    void runAction(() => submitWrite('updateMe', { locale: language }));
  }

  return (
    <RowGroup>
      <SelectRow
        icon="language-outline"
        label={t('settings.language')}
        value={preferences.language}
        onChange={changeLanguage}
        options={[
          { value: 'system', label: t('settings.followDevice') },
          { value: 'en', label: t('common.languages.en') },
          { value: 'he', label: t('common.languages.he') },
        ]}
      />
      <SelectRow
        icon="contrast-outline"
        label={t('settings.appearance')}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
        options={[
          { value: 'system', label: t('settings.followDevice') },
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
      />
      <ListRow
        icon="notifications-outline"
        title={t('notifications.title')}
        hasChevron
        onPress={() => router.push('/settings/notifications')}
      />
      <CallReminderRow />
    </RowGroup>
  );
}
