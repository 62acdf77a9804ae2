import { Avatar, Button, Card, IconButton } from '@serambi/ui-web';
import { SquareArrowOutUpRight, UserRoundPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { RESIDENT_LOGINS } from '../../../sample/test-logins';
import type { Phone } from '../phone/use-phone';
import { useTestLogin } from '../use-test-login';

interface ResidentLoginsCardProps {
  phone: Phone;
  previewUrl: string;
}

export function ResidentLoginsCard({ phone, previewUrl }: ResidentLoginsCardProps): ReactElement {
  const requestTokens = useTestLogin();
  const signIn = (loginKey: string, openApp: (fragment: string) => unknown): void =>
    requestTokens(loginKey, {
      onSuccess: ({ sessionToken, refreshToken }) =>
        openApp(`#${new URLSearchParams({ sessionToken, refreshToken })}`),
    });
  const openSecondPhone = (fragment: string): unknown =>
    window.open(`${previewUrl}/${fragment}`, '_blank', 'noopener,width=390,height=844');

  return (
    <Card
      title="Residents"
      description="Sign in on the phone with one click, or register from a new install."
      className="xl:col-span-2"
      actions={
        <Button
          variant="secondary"
          size="small"
          icon={UserRoundPlus}
          onClick={() => phone.reinstallApp()}
        >
          New install
        </Button>
      }
    >
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-2 xl:grid-cols-3">
        {Object.entries(RESIDENT_LOGINS).map(([loginKey, { name, description }]) => (
          <li key={loginKey} className="relative">
            <button
              type="button"
              className="flex size-full items-center gap-2.5 rounded-control border p-2 pr-11 text-left transition-transform hover:border-input-border active:scale-[0.97] aria-pressed:border-accent aria-pressed:ring-1 aria-pressed:ring-accent"
              aria-pressed={phone.loginKey === loginKey}
              onClick={() =>
                signIn(loginKey, (fragment) => phone.reinstallApp({ loginKey, fragment }))
              }
            >
              <Avatar name={name} />
              <span className="flex min-w-0 flex-col">
                <span className="text-label">{name}</span>
                <span className="text-caption text-secondary">{description}</span>
              </span>
            </button>
            <IconButton
              size="small"
              className="absolute inset-y-0 right-1.5 my-auto"
              icon={SquareArrowOutUpRight}
              label={`Open a second phone as ${name}`}
              onClick={() => signIn(loginKey, openSecondPhone)}
            />
          </li>
        ))}
      </ul>
    </Card>
  );
}
