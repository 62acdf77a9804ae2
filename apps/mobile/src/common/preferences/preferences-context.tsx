import type { Language } from '@serambi/contracts/common';
import { useLocales } from 'expo-localization';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAdapters } from '../adapters-context';
import { createI18n } from '../i18n/create-i18n';
import { useRequiredContext } from '../use-required-context';
import {
  type Preferences,
  readPreferences,
  resolveLanguage,
  writePreferences,
} from './preferences';

interface PreferencesValue extends Preferences {
  updatePreferences(changes: Partial<Preferences>): void;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Renders `children` once the preferences are read, in the preferred language. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage, crashReporter } = useAdapters();
  const deviceLocales = useLocales();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => void readPreferences(storage).then(setPreferences), [storage]);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        ...preferences,
        updatePreferences(changes) {
          const updated = { ...preferences, ...changes };
          setPreferences(updated);
          writePreferences(storage, updated).catch(crashReporter.reportError);
        },
      },
    [preferences, storage, crashReporter],
  );

  if (!value) return null;
  return (
    <PreferencesContext value={value}>
      <LanguageProvider language={resolveLanguage(value.language, deviceLocales)}>
        {children}
      </LanguageProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
