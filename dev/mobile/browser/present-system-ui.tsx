import { ThemeProvider, UiConfigProvider } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const LABELS = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  loading: 'Loading',
};
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Shows what the phone's system would draw over the app, until it calls `closeWithResult`. */
export function presentSystemUi<Result>(
  renderContent: (closeWithResult: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = 'position: fixed; inset: 0 0 auto; z-index: 10000';
  const root = createRoot(container);
  return new Promise((resolve) => {
    function closeWithResult(result: Result): void {
      root.unmount();
      container.remove();
      resolve(result);
    }
    root.render(
      <SafeAreaInsetsContext value={INSETS}>
        <KeyboardProvider>
          <ThemeProvider colorScheme={Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'}>
            <UiConfigProvider labels={LABELS} onBack={() => history.back()}>
              {renderContent(closeWithResult)}
            </UiConfigProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaInsetsContext>,
    );
  });
}
