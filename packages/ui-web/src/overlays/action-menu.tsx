import { Ellipsis, type LucideIcon } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import { type ReactElement, useRef } from 'react';
import { IconButton } from '../buttons/button';

interface MenuAction {
  label: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionMenuProps {
  /** Names the subject, such as "Actions for Main gate". */
  label: string;
  actions: MenuAction[];
}

export function ActionMenu({ label, actions }: ActionMenuProps): ReactElement | null {
  const trigger = useRef<HTMLButtonElement>(null);
  const visibleActions = actions.filter((action) => !action.isHidden);
  if (visibleActions.length === 0) return null;
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        <IconButton ref={trigger} icon={Ellipsis} label={label} size="small" />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={4}
          collisionPadding={8}
          className="z-50 min-w-48 rounded-control border bg-surface p-1.5 shadow-overlay"
        >
          {visibleActions.map(({ label: actionLabel, icon: Icon, onSelect, isDestructive }) => (
            <DropdownMenu.Item
              key={actionLabel}
              onSelect={() => {
                // A dialog that the action opens returns the focus to the element that had it.
                trigger.current?.focus();
                onSelect();
              }}
              className={`flex h-11 cursor-pointer items-center gap-2.5 rounded-lg px-3 text-label outline-none md:h-10 ${isDestructive ? 'text-accent focus:bg-accent-surface' : 'focus:bg-surface-muted'}`}
            >
              <Icon className="size-4" />
              {actionLabel}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
