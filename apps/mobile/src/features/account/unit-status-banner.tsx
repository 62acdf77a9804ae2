import { Banner, Sheet } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../common/resident/resident-context';
import { ContactList } from '../more/contact-list';

/** Explains why door and pass actions are disabled. Renders nothing for an active unit. */
export function UnitStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { unit, estate } = useResident();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { accessStatus, suspensionReason } = unit;
  if (accessStatus === 'active') return null;

  const contacts = estate.contacts.filter(({ kind }) => kind === 'management');
  const label = t('unitStatus.contact');
  return (
    <>
      <Banner
        tone="warning"
        title={t(`unitStatus.${accessStatus}.title`)}
        message={[suspensionReason, t(`unitStatus.${accessStatus}.message`)]
          .filter(Boolean)
          .join('\n')}
        action={contacts.length > 0 ? { label, onPress: () => setIsSheetOpen(true) } : undefined}
      />
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ContactList contacts={contacts} />
      </Sheet>
    </>
  );
}
