import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

interface UiConfig {
  /** Translated labels of the controls that components add themselves. */
  labels: Record<'back' | 'close' | 'cancel' | 'clear' | 'loading', string>;
  /** Default action of a screen's back button. */
  onBack: () => void;
  /** Rendered under every screen header, for app-wide state such as being offline. */
  banner?: ReactNode;
}

const UiConfigContext = createContext<UiConfig | null>(null);

export function UiConfigProvider({
  labels,
  onBack,
  banner,
  children,
}: UiConfig & { children: ReactNode }): ReactElement {
  const config = useMemo(() => ({ labels, onBack, banner }), [labels, onBack, banner]);
  return <UiConfigContext value={config}>{children}</UiConfigContext>;
}

export function useUiConfig(): UiConfig {
  const config = use(UiConfigContext);
  if (!config) throw new Error('useUiConfig must be called inside UiConfigProvider');
  return config;
}
