import { useToast } from '@serambi/ui-mobile';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

/** Returns a function that opens a `tel:` or `mailto:` URL, or copies `address` if no app can. */
export function useOpenAddress(): (url: string, address: string) => Promise<void> {
  const { t } = useTranslation('more');
  const { showToast } = useToast();
  return async (url, address) => {
    try {
      await openURL(url);
    } catch {
      await setStringAsync(address);
      showToast({ tone: 'info', message: t('contacts.copied', { address }) });
    }
  };
}
