import { Sheet } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyDetails, type PrivacyDetailsProps } from './privacy-details';

interface PrivacySheetProps extends PrivacyDetailsProps {
  isOpen: boolean;
  onClose(): void;
}

export function PrivacySheet({
  dataProtectionContact,
  ...sheetProps
}: PrivacySheetProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Sheet title={t('privacy.readMore')} {...sheetProps}>
      <PrivacyDetails dataProtectionContact={dataProtectionContact} />
    </Sheet>
  );
}
