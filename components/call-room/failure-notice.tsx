import type { Call } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

import { PhoneSheet } from './phone-sheet';

interface FailureNoticeProps {
  call: Call;
  title: string;
  message: string;
  onDial: () => void;
}

/** Says why the call cannot connect, and offers to phone instead. */
export function FailureNotice({ call, title, message, onDial }: FailureNoticeProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        tone="danger"
        title={title}
        message={message}
        action={{ label: t('callRoom.phone.title'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <PhoneSheet call={call} onDial={onDial} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
