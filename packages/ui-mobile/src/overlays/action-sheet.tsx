import { type ReactElement, useRef } from 'react';
import { ListGroup } from '../display/list-group';
import { ListRow } from '../display/list-row';
import type { Action } from '../feedback/inline-action';
import type { IconName } from '../primitives/icon';
import type { OverlayProps } from './overlay';
import { Sheet } from './sheet';

export interface SheetAction extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Omit<OverlayProps, 'onDismiss'> {
  actions: readonly SheetAction[];
}

/** Closes first and then runs the chosen action, which may therefore open a dialog or a picker. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const pendingAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    pendingAction.current = action;
    sheetProps.onClose();
  }

  function runPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet onDismiss={runPendingAction} {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'accent' : 'neutral'}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
