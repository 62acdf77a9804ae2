import { Column, EmptyState, ErrorState, Screen } from '@serambi/ui-mobile';
import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { UiProviders } from './ui-providers';

export function FailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void hideSplashScreen(), []);
  return (
    <Screen>
      <Column flex={1} justify="center">
        <ErrorState
          title={t('crash.title')}
          message={t('crash.message')}
          retryLabel={t('retry')}
          onRetry={onRetry}
        />
      </Column>
    </Screen>
  );
}

/** Replaces the root layout after a rendering error, so it brings its own providers. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <UiProviders>
      <FailureScreen onRetry={retry} />
    </UiProviders>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column flex={1} justify="center">
        <EmptyState
          icon="compass-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </Column>
    </Screen>
  );
}
