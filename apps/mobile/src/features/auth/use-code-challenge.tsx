import { formatPhone, isEmailIdentifier, ONE_TIME_CODE_MINUTES } from '@serambi/contracts/auth';
import { MINUTE_MS } from '@serambi/contracts/common';
import { type ReactElement, useRef, useState } from 'react';
import { formatEmail } from '../../common/format-email';
import { CodeSheet } from './code-sheet';

interface CodeChallengeOptions {
  emailHint?: string;
  requestCode(identifier: string): Promise<unknown>;
  verifyCode(identifier: string, code: string): Promise<void>;
}

export interface CodeChallenge {
  /** Sends a code, unless the last one is still valid, and asks for it. */
  startChallenge(identifier: string): Promise<void>;
  codeSheet: ReactElement | null;
}

function formatDestination(identifier: string): string {
  return isEmailIdentifier(identifier)
    ? formatEmail(identifier)
    : formatPhone(identifier).replaceAll(' ', '\u00A0');
}

export function useCodeChallenge({
  emailHint,
  requestCode,
  verifyCode,
}: CodeChallengeOptions): CodeChallenge {
  const [activeIdentifier, setActiveIdentifier] = useState<string | null>(null);
  const unusedCode = useRef<{ identifier: string; expiresAt: number } | null>(null);

  async function sendCode(identifier: string): Promise<void> {
    await requestCode(identifier);
    unusedCode.current = { identifier, expiresAt: Date.now() + ONE_TIME_CODE_MINUTES * MINUTE_MS };
  }

  return {
    async startChallenge(identifier) {
      const hasValidCode =
        unusedCode.current?.identifier === identifier && unusedCode.current.expiresAt > Date.now();
      if (!hasValidCode) await sendCode(identifier);
      setActiveIdentifier(identifier);
    },
    codeSheet: activeIdentifier ? (
      <CodeSheet
        destination={formatDestination(activeIdentifier)}
        hint={isEmailIdentifier(activeIdentifier) ? emailHint : undefined}
        onVerify={async (code) => {
          await verifyCode(activeIdentifier, code);
          unusedCode.current = null;
          setActiveIdentifier(null);
        }}
        onResend={() => sendCode(activeIdentifier)}
        onClose={() => setActiveIdentifier(null)}
      />
    ) : null,
  };
}
