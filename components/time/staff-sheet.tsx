import { isStaff } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useRecords } from '@/hooks/use-records';
import { sortPeople } from '@/lib/account/people';

interface StaffSheetProps {
  selectedUserId: string;
  onSelect: (userId: string) => void;
  onClose: () => void;
}

/** Lets an admin choose whose timesheet to view. Deactivated staff keep their hours. */
export function StaffSheet({ selectedUserId, onSelect, onClose }: StaffSheetProps) {
  const { t } = useTranslation();
  const options = sortPeople(useRecords('users'))
    .filter((user) => isStaff(user) && user.status !== 'invited')
    .map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      leading: <Avatar name={displayName} />,
    }));

  return (
    <OptionSheet
      title={t('time.timesheet.person')}
      options={options}
      selectedValues={[selectedUserId]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
