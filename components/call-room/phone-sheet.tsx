import type { Call } from '@traklin/domain/calls/records';
import { isStaff } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOtherParticipants } from '@/hooks/call-room/use-participants';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';
import { getPhoneUrl } from '@/lib/format/phone-url';

interface PhoneSheetProps {
  call: Call;
  /** Called once the dialler has opened. */
  onDial: () => void;
  onClose: () => void;
}

/** Staff phone a participant. A client sees no personal numbers and phones the studio. */
export function PhoneSheet({ call, onDial, onClose }: PhoneSheetProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { runAction } = useAction();
  const user = useCurrentUser();
  const studio = useStudio();
  const participants = useOtherParticipants(call);
  const contacts = isStaff(user) ? participants : [{ ...studio, displayName: studio.name }];

  async function dialNumber(phoneUrl: string) {
    if (await runAction(() => system.openUrl(phoneUrl))) onDial();
  }

  return (
    <Sheet title={t('callRoom.phone.title')} subtitle={t('callRoom.phone.hint')} onClose={onClose}>
      <RowGroup>
        {contacts.map(({ id, displayName, phone }) => {
          const phoneUrl = getPhoneUrl(phone);
          return (
            <ListRow
              key={id}
              title={displayName}
              subtitle={phoneUrl ? phone : t('callRoom.phone.noNumber')}
              leading={<Avatar name={displayName} />}
              accessory={phoneUrl ? <Icon name="call" tone="accent" /> : null}
              hasChevron={false}
              onPress={phoneUrl ? () => dialNumber(phoneUrl) : undefined}
            />
          );
        })}
      </RowGroup>
      {!isStaff(user) && (
        <Notice
          tone="info"
          message={t(user.phone ? 'callRoom.phone.ownNumber' : 'calls.detail.phoneMissing')}
        >
          {user.phone !== '' && <Text variant="label">{user.phone}</Text>}
        </Notice>
      )}
    </Sheet>
  );
}
