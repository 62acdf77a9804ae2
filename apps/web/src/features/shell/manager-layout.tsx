'use client';

import { IconButton, Logo, SideSheet } from '@serambi/ui-web';
import { Building2, Menu } from 'lucide-react';
import { usePathname } from 'next/navigation';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StaffSessionProvider, useStaffSession } from '../auth/staff-session';
import { AccountControls } from './account-controls';
import { FeatureDisabledPage } from './error-pages';
import { MainContent } from './main-content';
import { findNavigationItem, isItemEnabled } from './navigation';
import { NavigationLinks } from './navigation-links';

function Sidebar(): ReactElement {
  const { estate } = useStaffSession();
  return (
    <aside className="sticky top-0 hidden h-dvh w-64 shrink-0 flex-col border-r bg-surface lg:flex print:!hidden">
      <a
        href="#main"
        className="absolute left-4 top-4 rounded-control bg-accent px-4 py-3 text-label text-on-accent [&:not(:focus)]:sr-only"
      >
        Skip to content
      </a>
      <Logo className="mx-6 mt-6" />
      <p className="mx-3 mt-4 flex items-center gap-3 rounded-control border bg-background px-3 py-2.5 text-label">
        <Building2 className="size-[18px] shrink-0 text-accent" />
        {estate.name}
      </p>
      <div className="flex-1 overflow-y-auto p-3">
        <NavigationLinks />
      </div>
      <div className="border-t py-2.5 pl-6 pr-3">
        <AccountControls />
      </div>
    </aside>
  );
}

function TopBar(): ReactElement {
  const { estate } = useStaffSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <header className="sticky top-0 z-30 flex items-center justify-between border-b bg-surface px-4 py-2 md:px-8 lg:hidden print:hidden">
      <Logo className="text-[18px]" />
      <IconButton icon={Menu} label="Menu" onClick={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <SideSheet
          title={estate.name}
          className="max-w-xs"
          footer={<AccountControls />}
          onClose={closeMenu}
        >
          <div className="-mx-3">
            <NavigationLinks onNavigate={closeMenu} />
          </div>
        </SideSheet>
      )}
    </header>
  );
}

function FeatureGate({ children }: PropsWithChildren): ReactElement {
  const { estate } = useStaffSession();
  const item = findNavigationItem(usePathname());
  const isDisabled = item && !isItemEnabled(item, estate.enabledFeatures);
  return (
    <MainContent>{isDisabled ? <FeatureDisabledPage title={item.label} /> : children}</MainContent>
  );
}

export function ManagerLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <StaffSessionProvider staffRole="manager">
      <div className="min-h-dvh lg:flex print:min-h-0">
        <Sidebar />
        <TopBar />
        <FeatureGate>{children}</FeatureGate>
      </div>
    </StaffSessionProvider>
  );
}
