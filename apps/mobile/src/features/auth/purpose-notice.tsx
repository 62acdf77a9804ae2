import type { Contact } from '@serambi/contracts/estates';
import { Button, Column, Text } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacySheet } from './privacy-sheet';

/** A change to the meaning of this text needs a new `PURPOSE_NOTICE_VERSION`. */
export function PurposeNotice({
  dataProtectionContact,
}: {
  dataProtectionContact: Contact | null | undefined;
}): ReactElement {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="secondary" color="textSecondary">
        {t('privacy.summary')}
      </Text>
      <Button
        variant="text"
        size="small"
        icon="shield-checkmark-outline"
        label={t('privacy.readMore')}
        onPress={() => setIsOpen(true)}
      />
      <PrivacySheet
        isOpen={isOpen}
        dataProtectionContact={dataProtectionContact}
        onClose={() => setIsOpen(false)}
      />
    </Column>
  );
}
