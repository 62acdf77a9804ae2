import { IconButton, Summary } from '@serambi/ui-web';
import { LogOut, Moon, Sun } from 'lucide-react';
import { useTheme } from 'next-themes';
import type { ReactElement } from 'react';
import { STAFF_ROLE_LABELS, useSignOut, useStaffSession } from '../auth/staff-session';

export function AccountControls(): ReactElement {
  const { name, role } = useStaffSession();
  const signOut = useSignOut();
  const { resolvedTheme, setTheme } = useTheme();
  const otherTheme = resolvedTheme === 'dark' ? 'light' : 'dark';
  return (
    <div className="flex w-full min-w-0 items-center">
      <div className="mr-2 min-w-0 flex-1 text-sm [&_div]:truncate">
        <Summary title={name} detail={STAFF_ROLE_LABELS[role]} />
      </div>
      <IconButton
        icon={otherTheme === 'dark' ? Moon : Sun}
        label={`Switch to ${otherTheme} theme`}
        onClick={() => setTheme(otherTheme)}
      />
      <IconButton icon={LogOut} label="Sign out" onClick={() => signOut()} />
    </div>
  );
}
