import { router } from 'expo-router';

/** `fallbackPath` is for a screen that was opened by a link, and so has no history. */
function createBackHandler(fallbackPath: string): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackPath));
}

export const goBack = createBackHandler('/');
export const goBackToWelcome = createBackHandler('/welcome');
