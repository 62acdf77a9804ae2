import type { Verification } from '@serambi/contracts/auth';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { useRequiredContext } from '../../common/use-required-context';

export const MAX_BIOMETRIC_ATTEMPTS = 3;

interface AuthFlow {
  /** A number that was confirmed by code. Its token stays out of route parameters. */
  verifiedMobile: RefObject<{ mobile: string; verification: Verification } | null>;
  remainingBiometricAttempts: number;
  setRemainingBiometricAttempts(attemptCount: number): void;
}

const AuthFlowContext = createContext<AuthFlow | null>(null);

/** State that outlasts navigation between the screens before sign-in. */
export function AuthFlowProvider({ children }: PropsWithChildren): ReactElement {
  const verifiedMobile: AuthFlow['verifiedMobile'] = useRef(null);
  const [remainingBiometricAttempts, setRemainingBiometricAttempts] =
    useState(MAX_BIOMETRIC_ATTEMPTS);
  return (
    <AuthFlowContext
      value={{ verifiedMobile, remainingBiometricAttempts, setRemainingBiometricAttempts }}
    >
      {children}
    </AuthFlowContext>
  );
}

export function useAuthFlow(): AuthFlow {
  return useRequiredContext(AuthFlowContext, 'AuthFlowContext');
}
