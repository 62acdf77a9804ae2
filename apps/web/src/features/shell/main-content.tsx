import { Banner } from '@serambi/ui-web';
import { useOffline } from 'next/offline';
import type { PropsWithChildren, ReactElement } from 'react';
import { useRealtimeConnection } from '../../common/api/realtime';

/** The column that holds a staff page's sections and keeps them live. */
export function MainContent({ children }: PropsWithChildren): ReactElement {
  const { isOffline } = useRealtimeConnection();
  const isRouterOffline = useOffline();
  return (
    <main
      id="main"
      tabIndex={-1}
      className="mx-auto flex w-full min-w-0 max-w-7xl flex-col gap-5 px-4 pb-24 pt-6 outline-none md:gap-6 md:px-8 md:pt-8 xl:px-10 print:p-0"
    >
      {(isOffline || isRouterOffline) && (
        <Banner
          tone="warning"
          message="Can’t reach Serambi, so this page may be out of date. Reconnecting…"
          className="print:hidden"
        />
      )}
      {children}
    </main>
  );
}
