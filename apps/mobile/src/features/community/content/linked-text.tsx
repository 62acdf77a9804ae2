import { ConfirmDialog, Text } from '@serambi/ui-mobile';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useOpenDialog } from '../dialogs/dialog-host';
import { splitLinks, type WebLink } from './split-links';

/** Returns a function that names a link's host, and opens the link once that is confirmed. */
export function useConfirmLink(): (link: WebLink) => void {
  const { t } = useTranslation('community');
  const openDialog = useOpenDialog();
  const showError = useErrorToast();
  return ({ url, host }) =>
    openDialog((dialog) => (
      <ConfirmDialog
        icon="open-outline"
        title={t('link.title', { host })}
        message={t('link.message')}
        confirmLabel={t('link.confirm')}
        onConfirm={() => {
          dialog.onClose();
          openURL(url).catch(showError);
        }}
        {...dialog}
      />
    ));
}

/** A member's text, in which only web links are interactive. */
export function LinkedText({
  text,
  isSelectable = true,
}: {
  text: string;
  isSelectable?: boolean;
}): ReactElement | null {
  const confirmLink = useConfirmLink();
  if (text === '') return null;
  return (
    <Text selectable={isSelectable}>
      {splitLinks(text).map(({ offset, text: segmentText, link }) =>
        link ? (
          <Text
            key={offset}
            role="link"
            color="info"
            style={{ textDecorationLine: 'underline' }}
            onPress={() => confirmLink(link)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
