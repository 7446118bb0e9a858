import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation/go-back';

import type { ButtonAction } from './button';
import { EmptyState } from './empty-state';
import { Page } from './page';

interface MissingRecordPageProps {
  title: string;
  message: string;
  hint?: string;
  /** The default returns to the previous screen. */
  action?: ButtonAction;
}

/** Shown for a link to a record that was deleted or that the user cannot see. */
export function MissingRecordPage({ title, message, hint, action }: MissingRecordPageProps) {
  const { t } = useTranslation();

  return (
    <Page title={title}>
      <EmptyState
        icon="help-outline"
        title={message}
        message={hint ?? t('errors.not_found')}
        action={action ?? { label: t('common.back'), onPress: goBack }}
      />
    </Page>
  );
}
