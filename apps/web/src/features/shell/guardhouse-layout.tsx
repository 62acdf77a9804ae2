'use client';

import { SECOND_MS } from '@serambi/contracts/common';
import { Logo } from '@serambi/ui-web';
import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';
import { api } from '../../common/api/client';
import { formatTime } from '../../common/format';
import { StaffSessionProvider, useStaffSession } from '../auth/staff-session';
import { AccountControls } from './account-controls';
import { MainContent } from './main-content';

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

function TopBar(): ReactElement {
  const { estate } = useStaffSession();
  const time = useSyncExternalStore(subscribeToTicks, () => formatTime(api.clock.getTime()));
  return (
    <header className="sticky top-0 z-30 border-b bg-surface">
      <div className="mx-auto flex min-h-16 max-w-7xl items-center gap-5 px-4 md:px-8 xl:px-10">
        <Logo className="max-sm:text-[18px]" />
        <p className="truncate border-l pl-5 text-heading max-md:hidden">{estate.name}</p>
        <div className="ml-auto flex min-w-0 items-center gap-5">
          <p className="shrink-0 border-r pr-5 text-subtitle max-sm:hidden">{time}</p>
          <AccountControls />
        </div>
      </div>
    </header>
  );
}

export function GuardhouseLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <StaffSessionProvider staffRole="guard">
      <TopBar />
      <MainContent>{children}</MainContent>
    </StaffSessionProvider>
  );
}
