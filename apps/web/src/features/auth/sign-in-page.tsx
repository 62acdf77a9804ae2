'use client';

import type { StaffRole } from '@serambi/contracts/auth';
import { Banner, Logo } from '@serambi/ui-web';
import { redirect } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { EstateIllustration } from '../../common/estate-illustration';
import { CenteredPage } from '../shell/error-pages';
import { findNavigationItem } from '../shell/navigation';
import { CodeForm, EmailForm } from './sign-in-forms';
import { HOME_PATHS } from './staff-session';

function getUrlParameter(name: string): string {
  return new URLSearchParams(window.location.search).get(name) ?? '';
}

/** Returns the page that asked for the sign-in, if it is one of the console's own. */
function getDestination(role: StaffRole): string {
  const nextPath = getUrlParameter('next');
  const pathname = nextPath.match(/^([a-z/-]+)(\?|$)/)?.[1];
  const isManagerPage = pathname && findNavigationItem(pathname);
  return role === 'manager' && isManagerPage ? nextPath : HOME_PATHS[role];
}

export function SignInPage(): ReactElement {
  const { data: session, isFetched } = api.useQuery('get', '/staff/auth/session');
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  if (session?.role) redirect(getDestination(session.role));
  if (!isFetched) return <CenteredPage />;
  return (
    <main className="grid min-h-dvh lg:grid-cols-2">
      <div className="mx-auto flex w-full max-w-md flex-col justify-center gap-10 px-6 py-10">
        <Logo className="text-2xl" />
        {getUrlParameter('session') === 'ended' && !isCodeSent && (
          <Banner
            tone="info"
            message="You’ve been signed out. Sign in again to carry on."
            className="-mb-4"
          />
        )}
        {isCodeSent ? (
          <CodeForm email={email} onBack={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailForm
            email={email}
            onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
          />
        )}
      </div>
      <div className="m-4 flex flex-col justify-between overflow-hidden rounded-3xl bg-accent-surface max-lg:hidden lg:max-h-[calc(100dvh-2rem)]">
        <div className="px-12 pt-14">
          <p className="text-4xl font-extrabold leading-tight tracking-tight">
            Your whole estate,
            <br />
            from one desk
          </p>
          <p className="mt-3 max-w-sm text-secondary">
            Approve residents, look after the doors and welcome every visitor.
          </p>
        </div>
        <EstateIllustration className="min-h-0" />
      </div>
    </main>
  );
}
