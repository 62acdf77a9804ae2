import { Button } from '@serambi/ui-web';
import { LayoutDashboard, ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { STAFF_LOGINS } from '../../sample/test-logins';
import { useTestLogin } from './use-test-login';

export function ConsoleButtons(): ReactElement[] {
  const signIn = useTestLogin();
  return Object.entries(STAFF_LOGINS).map(([loginKey, { name, description }]) => (
    <Button
      key={loginKey}
      variant="outline"
      icon={loginKey === 'guard' ? ShieldCheck : LayoutDashboard}
      title={`Opens in another tab, signed in as ${name}`}
      onClick={() => signIn(loginKey, { onSuccess: () => window.open('/', 'console')?.focus() })}
    >
      {description}
    </Button>
  ));
}
