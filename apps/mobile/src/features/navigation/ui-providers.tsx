import { palettes } from '@serambi/design-tokens';
import { ThemeProvider, ToastProvider, UiConfigProvider, useAppFonts } from '@serambi/ui-mobile';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { goBack } from '../../common/go-back';
import { PreferencesProvider, usePreferences } from '../../common/preferences/preferences-context';
import { OfflineChip } from '../../common/queries/offline-chip';

const offlineChip = <OfflineChip />;

function AppearanceProviders({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const areFontsReady = useAppFonts();
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  const navigationTheme = useMemo(() => {
    const { accent, background, surface, text, border } = palettes[colorScheme];
    return {
      ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: { primary: accent, notification: accent, card: surface, background, text, border },
    };
  }, [colorScheme]);
  const labels = useMemo(
    () => ({
      back: t('back'),
      close: t('close'),
      cancel: t('cancel'),
      clear: t('clear'),
      loading: t('loading'),
    }),
    [t],
  );

  useEffect(() => void setBackgroundColorAsync(palettes[colorScheme].background), [colorScheme]);

  if (!areFontsReady) return null;
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <UiConfigProvider labels={labels} onBack={goBack} banner={offlineChip}>
          <ToastProvider>{children}</ToastProvider>
        </UiConfigProvider>
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}

/** Gestures, keyboard, language, theme and toasts: everything a screen needs except data. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PreferencesProvider>
          <AppearanceProviders>{children}</AppearanceProviders>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
