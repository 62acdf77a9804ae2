import { type SheetAction, useToast } from '@serambi/ui-mobile';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../common/i18n/use-error-toast';

/** Returns a function that builds the menu entry that copies `text`, or false for no text. */
export function useCopyAction(): (text: string) => SheetAction | false {
  const { t } = useTranslation('messages');
  const { showToast } = useToast();
  const showError = useErrorToast();
  return (text) =>
    text !== '' && {
      icon: 'copy-outline',
      label: t('message.copy'),
      onPress: () =>
        setStringAsync(text).then(() => showToast({ message: t('message.copied') }), showError),
    };
}
