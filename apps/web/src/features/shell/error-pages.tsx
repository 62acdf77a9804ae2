'use client';

import { Button, Card, EmptyState, ErrorState, Logo, PageHeader } from '@serambi/ui-web';
import { Compass, PowerOff } from 'lucide-react';
import Link from 'next/link';
import type { PropsWithChildren, ReactElement } from 'react';

export function CenteredPage({ children }: PropsWithChildren): ReactElement {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center">
      <h1>
        <Logo className="text-2xl" />
      </h1>
      {children}
    </main>
  );
}

export function NotFoundPage(): ReactElement {
  return (
    <CenteredPage>
      <EmptyState
        icon={Compass}
        title="Page not found"
        message="Check the address, or start again from the console."
        action={
          <Button asChild>
            <Link href="/">Go to the console</Link>
          </Button>
        }
      />
    </CenteredPage>
  );
}

export function CrashPage(): ReactElement {
  return (
    <CenteredPage>
      <ErrorState
        message="Something went wrong on this page. Everything you had saved is safe."
        onRetry={() => window.location.reload()}
      />
    </CenteredPage>
  );
}

export function FeatureDisabledPage({ title }: { title: string }): ReactElement {
  return (
    <>
      <PageHeader title={title} />
      <Card>
        <EmptyState
          icon={PowerOff}
          tone="neutral"
          title="This feature is switched off"
          message="Residents don’t see it in the app. You can switch it on in Settings."
          action={
            <Button asChild variant="secondary">
              <Link href="/manager/settings">Open Settings</Link>
            </Button>
          }
        />
      </Card>
    </>
  );
}
