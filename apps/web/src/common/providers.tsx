'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'next-themes';
import type { PropsWithChildren, ReactElement } from 'react';
import { Toaster } from 'sonner';
import { queryClient } from './api/client';

const TOAST_OPTIONS = {
  unstyled: true,
  className:
    'flex w-full items-center gap-2.5 rounded-control bg-inverse-surface px-4 py-3.5 font-sans text-label text-on-inverse shadow-overlay',
  classNames: { actionButton: '-my-3 -mr-2 ml-auto h-11 rounded-control px-3 font-bold underline' },
};

export function Providers({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider attribute="class" disableTransitionOnChange enableColorScheme={false}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      <Toaster position="bottom-center" toastOptions={TOAST_OPTIONS} className="print:hidden" />
    </ThemeProvider>
  );
}
