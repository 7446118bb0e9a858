import type { ButtonAction } from './button';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

interface SheetAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                isDestructive={action.isDestructive}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
