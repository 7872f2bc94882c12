import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Column } from './Stack';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Dialog title={title} placement="sheet" onClose={onClose}>
      <Column>
        {actions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} {...action} />
        ))}
      </Column>
    </Dialog>
  );
}
